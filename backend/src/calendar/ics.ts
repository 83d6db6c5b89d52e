import type { CalendarEntry } from '@hourkin/domain/calendar';
import { isCalendarDate } from '@hourkin/domain/dates';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

/** RFC 5545 allows no control characters in text, except tabs and escaped line breaks. */
const removeControlCharacters = (text: string): string => text.replace(/[^\P{Cc}\t\r\n]/gu, '');

/** Builds an iCalendar file with UTC times and a UID that depends only on `entry.id`. */
export const buildIcs = (entry: CalendarEntry, pageUrl: string): string => {
  const calendar = new ICalCalendar({
    prodId: { company: 'Hourkin', product: 'Hourkin' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: entry.id,
    sequence: entry.sequence ?? 0,
    status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    allDay: isCalendarDate(entry.start),
    start: new Date(entry.start),
    end: new Date(entry.end),
    summary: removeControlCharacters(entry.title),
    description: removeControlCharacters(entry.description) || null,
    location: entry.location ? removeControlCharacters(entry.location) || null : null,
    url: pageUrl,
  });
  // ical-generator omits the line break that RFC 5545 requires after the last line.
  return `${calendar.toString()}\r\n`;
};
