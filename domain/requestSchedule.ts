import type { HelpRequest } from './api/requests';
import { getCalendarPeriod, type CalendarEntry } from './calendar';
import { getCalendarDate, isCalendarDate } from './dates';
import { isParty } from './requestParties';

/** True after the estimated end, or for a bare date, after that day has ended in `timeZone`. */
export const isOverdue = ({ due_at, est_minutes }: HelpRequest, timeZone: string): boolean => {
  if (due_at === null) return false;
  if (isCalendarDate(due_at)) return due_at < getCalendarDate(new Date(), timeZone);
  return Date.parse(getCalendarPeriod(due_at, est_minutes).end) < Date.now();
};

/** An addressed request never expires, because a past date records help that was already given. */
export const isExpired = (request: HelpRequest, timeZone: string): boolean =>
  request.status === 'open' && request.addressee_id === null && isOverdue(request, timeZone);

/**
 * Null for a flexible request. The entry is cancelled unless `userId` has an agreed appointment.
 * It omits the private details, because calendars are often shared.
 */
export const getRequestCalendarEntry = (
  request: HelpRequest,
  userId: string,
): CalendarEntry | null => {
  if (request.due_at === null) return null;
  const isAgreed = request.status !== 'open' && request.status !== 'cancelled';
  return {
    id: request.id,
    title: request.title,
    description: request.description,
    location: request.place,
    ...getCalendarPeriod(request.due_at, request.est_minutes),
    isCancelled: !isAgreed || !isParty(request, userId),
    sequence: request.revision,
  };
};
