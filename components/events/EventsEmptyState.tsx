import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOrganizerRole } from '@/hooks/events/useOrganizerRole';

interface EventsEmptyStateProps {
  period: 'upcoming' | 'past';
  committeeId?: string;
}

export const EventsEmptyState = ({ period, committeeId }: EventsEmptyStateProps) => {
  const { t } = useTranslation();
  const { canPublish } = useOrganizerRole(committeeId);

  if (period === 'past') {
    return (
      <EmptyState
        icon="time-outline"
        title={t('events.past.emptyTitle')}
        message={t('events.past.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('events.upcoming.emptyTitle')}
      message={t(canPublish ? 'events.upcoming.emptyOrganizer' : 'events.upcoming.emptyMember')}
    />
  );
};
