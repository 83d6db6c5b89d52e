import { eventRoutes } from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { useTranslation } from 'react-i18next';
import { EventInlineCard } from '@/components/events/EventInlineCard';
import { SelectField } from '@/components/form/SelectField';
import { Stack } from '@/components/ui/Stack';
import { useEventList } from '@/hooks/events/useEventList';
import { useQuery } from '@/hooks/useQuery';

interface PostEventFieldProps {
  eventId: string | undefined;
  onChange: (eventId: string | undefined) => void;
}

/** Renders nothing while there is no event to write about. */
export const PostEventField = ({ eventId, onChange }: PostEventFieldProps) => {
  const { t } = useTranslation();
  const upcomingEvents = useEventList({ filter: 'upcoming' }).data?.filter(acceptsRsvps) ?? [];
  const event = useQuery(eventRoutes.getEvent, eventId ? { params: { id: eventId } } : null).data;
  const isListed = upcomingEvents.some(({ id }) => id === eventId);
  const events = event && !isListed ? [event, ...upcomingEvents] : upcomingEvents;
  if (events.length === 0) return null;

  return (
    <Stack gap="sm">
      <SelectField
        label={t('feed.composer.event')}
        isOptional
        placeholder={t('feed.composer.noEvent')}
        options={events.map(({ id, title }) => ({ value: id, label: title }))}
        value={eventId ?? null}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
      {event && <EventInlineCard event={event} />}
    </Stack>
  );
};
