import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { MemberHeader } from '@/components/members/MemberHeader';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { FigureTiles } from '@/components/profile/FigureTiles';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMemberProfile } from '@/hooks/members/useMembers';
import { formatHoursWithUnit, formatSignedHoursWithUnit } from '@/lib/format/hours';
import { MemberActions } from './MemberActions';

interface ManageMemberScreenProps {
  userId: string;
}

const MemberOverview = ({ member }: { member: MemberProfile }) => {
  const { t } = useTranslation();
  const { id, email, given_minutes, balance_minutes = 0 } = member;

  return (
    <>
      <MemberHeader member={{ ...member, bio: '' }} />
      <FigureTiles
        figures={[
          { label: t('admin.member.balance'), value: formatSignedHoursWithUnit(balance_minutes) },
          { label: t('admin.member.given'), value: formatHoursWithUnit(given_minutes) },
        ]}
      />
      <RowGroup>
        {email ? (
          <SettingsRow
            icon="mail-outline"
            label={t('admin.member.email')}
            description={email}
            href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
          />
        ) : null}
        <SettingsRow
          icon="swap-horizontal-outline"
          label={t('admin.exchanges.title')}
          description={t('admin.exchanges.description')}
          href={`/admin/members/${id}/exchanges`}
        />
        <SettingsRow
          icon="person-outline"
          label={t('admin.member.profile')}
          href={`/members/${id}`}
        />
      </RowGroup>
      {/* Only a deleted account has no e-mail address, and nothing can be done to one. */}
      {email ? <MemberActions member={member} /> : null}
    </>
  );
};

export const ManageMemberScreen = ({ userId }: ManageMemberScreenProps) => {
  const { t } = useTranslation();
  const query = useMemberProfile(userId);

  return (
    <Screen
      kind="detail"
      title={query.data?.display_name ?? t('admin.member.title')}
      isTitleHidden
      backdrop={<SkyBackdrop />}
      fallbackHref="/admin/members"
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(member) => <MemberOverview member={member} />}</QueryView>
    </Screen>
  );
};
