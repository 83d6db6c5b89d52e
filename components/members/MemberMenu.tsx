import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useActiveSheet } from '@/hooks/useActiveSheet';

interface MemberMenuProps {
  member: MemberProfile;
}

export const MemberMenu = ({ member }: MemberMenuProps) => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useActiveSheet<'menu' | 'report' | 'block'>();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('profile.member.options')}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={member.display_name}
        items={[
          {
            icon: 'flag-outline',
            label: t('profile.member.report'),
            onPress: () => openSheet('report'),
          },
          {
            icon: 'ban-outline',
            label: member.is_blocked ? t('profile.member.unblock') : t('profile.member.block'),
            isDestructive: !member.is_blocked,
            onPress: () => openSheet('block'),
          },
        ]}
      />
      <ReportSheet {...getSheetProps('report')} subjectType="member" subjectId={member.id} />
      <BlockSheet {...getSheetProps('block')} member={member} />
    </>
  );
};
