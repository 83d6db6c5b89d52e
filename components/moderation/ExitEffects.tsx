import type { ExitPreview } from '@hourkin/domain/api/memberships';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import type { QueryState } from '@/lib/api/queryState';
import { formatSignedHoursWithUnit } from '@/lib/format/hours';

interface ExitEffectsProps {
  query: QueryState<ExitPreview>;
}

const EFFECTS = [
  { name: 'cancelled_requests', icon: 'close-circle-outline' },
  { name: 'reopened_requests', icon: 'hand-left-outline' },
  { name: 'cancelled_classes', icon: 'school-outline' },
  { name: 'seats', icon: 'ticket-outline' },
  { name: 'rsvps', icon: 'calendar-outline' },
  { name: 'committees', icon: 'people-outline' },
  { name: 'due_reviews', icon: 'star-outline' },
] as const;

/** What happens to a member's work when they leave or are removed. */
export const ExitEffects = ({ query }: ExitEffectsProps) => {
  const { t } = useTranslation();
  if (!query.data) {
    if (query.errorMessage === null) return <Skeleton height={76} radius={radii.button} />;
    return <Callout tone="danger" message={query.errorMessage} onPress={query.refetch} />;
  }

  const { counts, balance_minutes, next_owner } = query.data;
  const effects = EFFECTS.filter(({ name }) => counts[name] > 0);
  const hours = formatSignedHoursWithUnit(balance_minutes);

  return (
    <Card variant="well">
      {effects.map(({ name, icon }) => (
        <IconLabel
          key={name}
          icon={icon}
          color="text"
          label={t(`moderation.exit.${name}`, { count: counts[name] })}
        />
      ))}
      {effects.length === 0 && (
        <IconLabel icon="checkmark-circle-outline" color="text" label={t('moderation.exit.none')} />
      )}
      <IconLabel icon="time-outline" color="text" label={t('moderation.exit.balance', { hours })} />
      {next_owner && (
        <IconLabel
          icon="key-outline"
          color="text"
          label={t('moderation.exit.nextOwner', { name: next_owner.display_name })}
        />
      )}
    </Card>
  );
};
