import { committeeRoutes, type Committee } from '@hourkin/domain/api/committees';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberPickerSheet } from '@/components/members/MemberPickerSheet';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGoBack } from '@/hooks/useGoBack';
import { CommitteeNameSheet } from './CommitteeNameSheet';

interface CommitteeMenuProps {
  committee: Committee;
}

type CommitteeSheetName = 'menu' | 'rename' | 'chair' | 'leave' | 'delete';

/** Renders nothing unless the user is an admin or a member of `committee`. */
export const CommitteeMenu = ({ committee }: CommitteeMenuProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const goBack = useGoBack('/committees');
  const showErrorToast = useErrorToast();
  const { openSheet, getSheetProps } = useActiveSheet<CommitteeSheetName>();
  const updateCommittee = useCommand(committeeRoutes.updateCommittee);
  const deleteCommittee = useCommand(committeeRoutes.deleteCommittee);
  const removeMember = useCommand(committeeRoutes.removeCommitteeMember);
  const params = { id: committee.id };
  if (!isAdmin && !committee.is_member) return null;

  return (
    <View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('committees.menu')}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={t('committees.menu')}
        items={[
          isAdmin && {
            icon: 'create-outline',
            label: t('committees.rename'),
            onPress: () => openSheet('rename'),
          },
          isAdmin && {
            icon: 'ribbon-outline',
            label: t('committees.chooseChair'),
            onPress: () => openSheet('chair'),
          },
          committee.is_member && {
            icon: 'exit-outline',
            label: t('committees.leave.action'),
            onPress: () => openSheet('leave'),
          },
          isAdmin && {
            icon: 'trash-outline',
            label: t('committees.delete.action'),
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <CommitteeNameSheet
        {...getSheetProps('rename')}
        title={t('committees.rename')}
        currentName={committee.name}
        submitLabel={t('committees.form.save')}
        onSubmit={(body) => updateCommittee({ params, body })}
      />
      <MemberPickerSheet
        {...getSheetProps('chair')}
        title={t('committees.chooseChair')}
        excludedIds={committee.chair_id ? [committee.chair_id] : []}
        onSelect={({ id }) =>
          updateCommittee({ params, body: { chair_id: id } }).catch(showErrorToast)
        }
      />
      <ConfirmSheet
        {...getSheetProps('leave')}
        title={t('committees.leave.title', { name: committee.name })}
        message={t('committees.leave.message')}
        confirmLabel={t('committees.leave.action')}
        isDestructive
        onConfirm={() => removeMember({ params: { ...params, user_id: user.id } })}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('committees.delete.title', { name: committee.name })}
        message={t('committees.delete.message')}
        confirmLabel={t('committees.delete.action')}
        isDestructive
        onConfirm={() => deleteCommittee({ params }).then(goBack)}
      />
    </View>
  );
};
