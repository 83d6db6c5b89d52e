import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '@/components/members/MemberPickerSheet';
import { Screen } from '@/components/navigation/Screen';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useAttentionCounts } from '@/hooks/admin/useAttention';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { AttentionSummaryCard } from './AttentionSummaryCard';
import { RecentActivityTile } from './RecentActivityTile';

export const AdminScreen = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const community = useCurrentCommunity();
  const attentionQuery = useAttentionCounts();
  const { openSheet, getSheetProps } = useActiveSheet<'correction'>();

  return (
    <Screen
      kind="detail"
      title={t('admin.title')}
      eyebrow={community.name}
      fallbackHref="/profile"
      sideColumn={<RecentActivityTile />}
      onRefresh={attentionQuery.refetch}
    >
      <OfflineBanner query={attentionQuery} />
      <AttentionSummaryCard query={attentionQuery} />
      <RowGroup label={t('admin.groups.people')}>
        <SettingsRow
          icon="people-outline"
          label={t('admin.members.title')}
          description={t('admin.members.description', { count: community.member_count })}
          href="/admin/members"
        />
        <SettingsRow
          icon="qr-code-outline"
          label={t('admin.invite.title')}
          description={t('admin.invite.description')}
          href="/code"
        />
        <SettingsRow
          icon="clipboard-outline"
          label={t('admin.committees.title')}
          description={t('admin.committees.description')}
          href="/committees"
        />
      </RowGroup>
      <RowGroup label={t('admin.groups.hours')}>
        <SettingsRow
          icon="bar-chart-outline"
          label={t('impact.title')}
          description={t('admin.impact.description')}
          href="/admin/impact"
        />
        <SettingsRow
          icon="create-outline"
          label={t('admin.correction.entry')}
          description={t('admin.correction.description')}
          onPress={() => openSheet('correction')}
        />
      </RowGroup>
      <RowGroup label={t('admin.groups.community')}>
        <SettingsRow
          icon="home-outline"
          label={t('admin.details.title')}
          description={t('admin.details.description')}
          href="/admin/details"
        />
        <SettingsRow
          icon="eye-off-outline"
          label={t('admin.hiddenPosts.title')}
          description={t('admin.hiddenPosts.description')}
          href="/admin/hidden-posts"
        />
        <SettingsRow
          icon="list-outline"
          label={t('admin.log.title')}
          description={t('admin.log.description')}
          href="/admin/log"
        />
      </RowGroup>
      <MemberPickerSheet
        {...getSheetProps('correction')}
        title={t('admin.correction.pickMember')}
        onSelect={(member) => router.push(`/admin/members/${member.id}/exchanges`)}
      />
    </Screen>
  );
};
