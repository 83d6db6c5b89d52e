import { committeeRoutes, type Committee } from '@hourkin/domain/api/committees';
import type { MemberSummary } from '@hourkin/domain/api/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

interface CommitteeMemberRowProps {
  committee: Committee;
  member: MemberSummary;
}

const CommitteeMemberMenu = ({ committee, member }: CommitteeMemberRowProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { openSheet, getSheetProps } = useActiveSheet<'menu' | 'remove'>();
  const updateCommittee = useCommand(committeeRoutes.updateCommittee);
  const removeMember = useCommand(committeeRoutes.removeCommitteeMember);
  const params = { id: committee.id };
  const name = member.display_name;
  const isChair = member.id === committee.chair_id;

  const toggleChair = () =>
    updateCommittee({ params, body: { chair_id: isChair ? null : member.id } }).catch(
      showErrorToast,
    );

  return (
    <View>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('committees.members.menu', { name })}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={name}
        items={[
          {
            icon: 'ribbon-outline',
            label: t(isChair ? 'committees.members.unsetChair' : 'committees.members.setChair'),
            onPress: toggleChair,
          },
          {
            icon: 'person-remove-outline',
            label: t('committees.members.remove'),
            isDestructive: true,
            onPress: () => openSheet('remove'),
          },
        ]}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={t('committees.members.removeTitle', { name })}
        message={t('committees.members.removeMessage')}
        confirmLabel={t('committees.members.remove')}
        isDestructive
        onConfirm={() => removeMember({ params: { ...params, user_id: member.id } })}
      />
    </View>
  );
};

export const CommitteeMemberRow = ({ committee, member }: CommitteeMemberRowProps) => {
  const { t } = useTranslation();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const isChair = member.id === committee.chair_id;

  return (
    <ListRow
      href={`/members/${member.id}`}
      leading={<Avatar member={member} size={44} />}
      title={member.display_name}
      isTitleStrong
      subtitle={isChair && t('committees.chair')}
      // The key closes the sheets when a list recycles this row for another member.
      action={
        isAdmin && <CommitteeMemberMenu key={member.id} committee={committee} member={member} />
      }
    />
  );
};
