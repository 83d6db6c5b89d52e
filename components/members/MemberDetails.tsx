import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { FigureTiles } from '@/components/profile/FigureTiles';
import { SkillsTile } from '@/components/profile/SkillsTile';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { DividedList } from '@/components/ui/DividedList';
import { Row } from '@/components/ui/Row';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Tile } from '@/components/ui/Tile';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { formatHoursWithUnit, formatSignedHoursWithUnit } from '@/lib/format/hours';
import { EarnedBadgesTile } from './EarnedBadgesTile';
import { MemberHeader } from './MemberHeader';
import { ReviewsSection } from './ReviewsSection';

interface MemberDetailsProps {
  member: MemberProfile;
}

export const MemberDetails = ({ member }: MemberDetailsProps) => {
  const { rating, balance_minutes } = member;
  const { t } = useTranslation();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const ratingText =
    rating === null ? t('profile.member.noRating') : t('profile.member.ratingValue', { rating });

  return (
    <>
      <MemberHeader member={member} />
      {member.is_blocked && (
        <Callout
          tone="neutral"
          icon="ban-outline"
          message={t('profile.member.blocked')}
          href="/settings/blocked"
        />
      )}
      <FigureTiles
        figures={[
          { label: t('profile.balance.given'), value: formatHoursWithUnit(member.given_minutes) },
          { label: t('profile.member.rating'), value: ratingText },
        ]}
      />
      {member.offered_skills.length > 0 && (
        <Tile label={t('profile.member.offers')}>
          <Row isWrapping>
            {member.offered_skills.map((skill) => (
              <Chip key={skill} icon={SKILL_ICONS[skill]} label={t(`skills.${skill}`)} />
            ))}
          </Row>
        </Tile>
      )}
      {isAdmin && balance_minutes !== undefined && (
        <Tile label={t('profile.member.adminOnly')}>
          <DividedList>
            <SettingsRow
              icon="wallet-outline"
              label={t('profile.member.balance')}
              value={formatSignedHoursWithUnit(balance_minutes)}
            />
            {member.email ? (
              <SettingsRow
                icon="mail-outline"
                label={t('profile.member.email')}
                description={member.email}
              />
            ) : null}
            <SettingsRow
              icon="shield-checkmark-outline"
              label={t('profile.member.manage')}
              href={`/admin/members/${member.id}`}
            />
          </DividedList>
        </Tile>
      )}
      <EarnedBadgesTile member={member} />
      <SkillsTile userId={member.id} />
      <ReviewsSection userId={member.id} />
    </>
  );
};
