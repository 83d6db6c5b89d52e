import type { BadgeProgress } from '@hourkin/domain/api/wallet';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { sizes, spacing } from '@/constants/theme';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getBadgeFraction, isHourBadge, sortByProgress } from './badgeProgress';

interface BadgesTileProps {
  badges: readonly BadgeProgress[];
}

const DIAL_MAX_SIZE = 64;

export const BadgesTile = ({ badges }: BadgesTileProps) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const rowWidth = width - 2 * (sizes.screenEdge + spacing.lg);
  const dialSize = Math.min(DIAL_MAX_SIZE, Math.floor(rowWidth / badges.length) - spacing.xs);
  const nextHourBadge = badges.find((badge) => isHourBadge(badge) && badge.value < badge.target);
  const earnedNames = badges
    .filter((badge) => badge.earned_at)
    .map(({ code }) => t(`badges.${code}`));

  return (
    <Tile
      label={t('profile.badges.title')}
      href="/profile/badges"
      trailing={
        nextHourBadge &&
        t('profile.badges.toNext', {
          hours: formatHoursWithUnit(nextHourBadge.target - nextHourBadge.value),
        })
      }
    >
      <Row gap="none" justify="space-between">
        {sortByProgress(badges).map((badge) => (
          <BadgeDial
            key={badge.code}
            code={badge.code}
            progress={getBadgeFraction(badge)}
            size={dialSize}
            label={t(
              badge.earned_at ? 'profile.badges.earnedLabel' : 'profile.badges.lockedLabel',
              {
                badge: t(`badges.${badge.code}`),
              },
            )}
          />
        ))}
      </Row>
      {earnedNames.length > 0 && (
        <Text variant="caption" color="muted">
          {t('profile.badges.earnedList', { badges: earnedNames.join(t('profile.listSeparator')) })}
        </Text>
      )}
    </Tile>
  );
};
