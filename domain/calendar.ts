import type { Route } from './api/route';
import { isCalendarDate } from './dates';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** An event, class or request as a calendar stores it. */
export interface CalendarEntry {
  id: string;
  title: string;
  description: string;
  location: string | null;
  /** An ISO instant, or `YYYY-MM-DD` for an all-day entry. */
  start: string;
  /** Exclusive, in the format of `start`. */
  end: string;
  isCancelled: boolean;
  /** The revision number. A calendar replaces an imported copy that has a lower one. */
  sequence?: number;
}

/** A route that serves one entry as an iCalendar file. Its parent path is the entry's page. */
export interface IcsRoute extends Route {
  path: `/${'events' | 'offers' | 'requests'}/:id/ics`;
  access: 'member';
  responseType: 'text/calendar';
}

const addMinutes = (start: string, minutes: number): string =>
  new Date(Date.parse(start) + minutes * MINUTE_MS).toISOString();

/** The period of `minutes` from an instant, or the whole day where `start` is `YYYY-MM-DD`. */
export const getCalendarPeriod = (
  start: string,
  minutes: number,
): Pick<CalendarEntry, 'start' | 'end'> => ({
  start,
  end: isCalendarDate(start)
    ? addMinutes(start, DAY_MINUTES).slice(0, 10)
    : addMinutes(start, minutes),
});
