import type { BadgeProgress } from '@hourkin/domain/api/wallet';
import { useTranslation } from 'react-i18next';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/AccountContext';
import { formatShortDate } from '@/lib/format/dates';
import { formatHoursNumber, formatShortHoursWithUnit } from '@/lib/format/hours';
import { getBadgePostHref } from '@/lib/links';
import { getBadgeFraction, isHourBadge } from './badgeProgress';

interface BadgeCardProps {
  badge: BadgeProgress;
}

export const BadgeCard = ({ badge }: BadgeCardProps) => {
  const { code, value, target, earned_at } = badge;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = t(`badges.${code}`);
  const progressValues = isHourBadge(badge)
    ? { value: formatHoursNumber(value), target: formatShortHoursWithUnit(target) }
    : { value: String(value), target: String(target) };

  return (
    <Card>
      <Row gap="lg">
        <BadgeDial code={code} progress={getBadgeFraction(badge)} size={72} />
        <Stack gap="xs" flex={1}>
          <Text variant="headline" headingLevel={2}>
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {t(`profile.badges.goals.${code}`)}
          </Text>
          <Text variant="captionStrong" color={earned_at ? 'success' : 'accentText'}>
            {earned_at
              ? t('profile.badges.earnedOn', { date: formatShortDate(earned_at) })
              : t('profile.badges.progress', progressValues)}
          </Text>
        </Stack>
      </Row>
      {earned_at ? (
        <Button
          variant="secondary"
          isCompact
          icon="megaphone-outline"
          label={t('profile.badges.share')}
          aria-label={t('profile.badges.shareLabel', { badge: name })}
          href={getBadgePostHref(code, user.id)}
        />
      ) : null}
    </Card>
  );
};
