import { acceptsRsvps } from '@hourkin/domain/events';
import { useEventList } from '@/hooks/events/useEventList';
import { EventCard } from './EventCard';

/** The community's next event, for the side column. Renders nothing when there is none. */
export const NextEventTile = () => {
  const nextEvent = useEventList({ filter: 'upcoming' }).data?.find(acceptsRsvps);
  return nextEvent ? <EventCard event={nextEvent} /> : null;
};
