import type { CommunityEvent } from '@hourkin/domain/api/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useAcceptsRsvps } from '@/hooks/events/useAcceptsRsvps';
import { formatAttendance } from './attendance';
import { EventHeading } from './EventHeading';
import { RsvpButton } from './RsvpButton';

interface EventInlineCardProps {
  event: CommunityEvent;
}

const LINK_MIN_WIDTH = 180;

/** An event inside a post, with RSVP in place. It must not be nested in another pressable. */
export const EventInlineCard = ({ event }: EventInlineCardProps) => {
  const { t } = useTranslation();
  const { textScale } = useTextScale();
  const canRsvp = useAcceptsRsvps(event);
  return (
    <Card variant="well">
      <Row isWrapping>
        <Touchable
          href={`/events/${event.id}`}
          style={[styles.link, { flexBasis: LINK_MIN_WIDTH * textScale }]}
        >
          <EventHeading event={event} detail={formatAttendance(event)} isInset>
            {event.location ? (
              <IconLabel variant="caption" icon="location-outline" label={event.location} />
            ) : null}
          </EventHeading>
        </Touchable>
        {canRsvp && <RsvpButton event={event} style={styles.button} />}
        {event.status === 'cancelled' && (
          <Tag label={t('events.statuses.cancelled')} tone="danger" />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The button keeps its own width beside the link, and fills the line once it wraps.
  link: { flexGrow: 100, flexShrink: 1, borderRadius: radii.tag },
  button: { flexGrow: 1 },
});
