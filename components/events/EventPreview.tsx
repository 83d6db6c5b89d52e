import type { CommunityEvent } from '@hourkin/domain/api/events';
import { NewEventSchema } from '@hourkin/domain/api/eventFields';
import * as v from 'valibot';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { toEventFormInput, type EventFormValues } from '@/lib/form/eventForm';
import { formatDateTimeRange } from '@/lib/format/dates';
import { EventSummary } from './EventSummary';

interface EventPreviewProps extends Pick<CommunityEvent, 'committee' | 'currency'> {
  values: EventFormValues;
}

/** The form's event as members will see it. Renders nothing while `values` are invalid. */
export const EventPreview = ({ values, committee, currency }: EventPreviewProps) => {
  const result = v.safeParse(NewEventSchema, toEventFormInput(values, currency));
  if (!result.success) return null;
  const { location = null, goal_amount = null, ...event } = result.output;

  return (
    <Card>
      <EventSummary
        event={{
          ...event,
          location,
          goal_amount,
          committee,
          currency,
          status: 'published',
          raised_amount: 0,
        }}
      />
      <Divider />
      {event.description ? <Text>{event.description}</Text> : null}
      <IconLabel icon="time-outline" label={formatDateTimeRange(event.starts_at, event.ends_at)} />
      {event.donation_url ? <IconLabel icon="link-outline" label={event.donation_url} /> : null}
    </Card>
  );
};
