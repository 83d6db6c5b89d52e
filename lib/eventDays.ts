import type { CommunityEvent } from '@hourkin/domain/api/events';
import { addDays } from 'date-fns/addDays';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { startOfDay } from 'date-fns/startOfDay';
import { parseDate, type DateValue } from '@/lib/format/dateValues';

/** The events that overlap the local `day`. An event's end is exclusive. */
export const filterEventsByDay = <Event extends Pick<CommunityEvent, 'starts_at' | 'ends_at'>>(
  events: readonly Event[],
  day: DateValue,
): Event[] => {
  const start = startOfDay(parseDate(day));
  const dayInterval = { start, end: startOfDay(addDays(start, 1)) };
  return events.filter((event) =>
    areIntervalsOverlapping(dayInterval, { start: event.starts_at, end: event.ends_at }),
  );
};
