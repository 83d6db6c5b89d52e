import type { CommunityEvent } from '@hourkin/domain/api/events';
import { isFundraising } from '@hourkin/domain/events';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAcceptsRsvps } from '@/hooks/events/useAcceptsRsvps';
import { formatAttendance } from './attendance';
import { EventCalendarButton } from './EventCalendarButton';
import { EventSummary } from './EventSummary';
import { RsvpButton } from './RsvpButton';

interface EventCardProps {
  event: CommunityEvent;
  /** Adds the RSVP and calendar buttons while the event accepts answers. */
  hasActions?: boolean;
}

export const EventCard = ({ event, hasActions = false }: EventCardProps) => {
  const canRsvp = useAcceptsRsvps(event);
  const attendance = isFundraising(event) ? null : formatAttendance(event);

  const attendees = attendance ? (
    <Row>
      <AvatarStack members={event.first_attendees} />
      <Text variant="caption" color="muted">
        {attendance}
      </Text>
    </Row>
  ) : null;

  const actions = hasActions && canRsvp && (
    // The key resets the buttons' state when a list recycles this card for another event.
    <Row key={event.id} isWrapping>
      <RsvpButton event={event} hasIcon style={styles.action} />
      <EventCalendarButton event={event} style={styles.action} />
    </Row>
  );

  return (
    <Card href={`/events/${event.id}`} footer={actions}>
      <EventSummary event={event} trailing={attendees} />
    </Card>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '40%' },
});
