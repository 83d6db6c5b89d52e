import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { getEventCalendarEntry } from '@hourkin/domain/events';
import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import type { ButtonProps } from '@/components/ui/Button';

interface EventCalendarButtonProps extends Pick<ButtonProps, 'style'> {
  event: CommunityEvent;
}

export const EventCalendarButton = ({ event, style }: EventCalendarButtonProps) => (
  <AddToCalendarButton
    isCompact
    entry={getEventCalendarEntry(event)}
    icsRoute={eventRoutes.getEventIcs}
    style={style}
  />
);
