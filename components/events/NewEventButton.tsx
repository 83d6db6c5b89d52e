import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { useOrganizerRole } from '@/hooks/events/useOrganizerRole';

interface NewEventButtonProps {
  committeeId?: string;
  /** The `YYYY-MM-DD` day that the form starts with. */
  date?: string | null;
}

export const NewEventButton = ({ committeeId, date }: NewEventButtonProps) => {
  const { t } = useTranslation();
  const { canPublish } = useOrganizerRole(committeeId);
  const params = { ...(committeeId && { committee: committeeId }), ...(date && { date }) };

  return (
    <FloatingButton
      label={t(canPublish ? 'events.create' : 'events.propose')}
      href={{ pathname: '/events/new', params }}
    />
  );
};
