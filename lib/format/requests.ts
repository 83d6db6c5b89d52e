import type { HelpRequest } from '@hourkin/domain/api/requests';
import { isCalendarDate } from '@hourkin/domain/dates';
import { getCounterpart } from '@hourkin/domain/requestParties';
import { i18n } from '@/lib/i18n';
import { formatRelativeDate, formatRelativeDateTime } from './dates';
import { getFirstName } from './names';

/** `Flexible`, `Sun 14 Mar` or `Tomorrow, 09:15`. */
export const formatDueDate = (dueAt: string | null): string => {
  if (dueAt === null) return i18n.t('requests.flexible');
  return isCalendarDate(dueAt) ? formatRelativeDate(dueAt) : formatRelativeDateTime(dueAt);
};

/** The first name of the member whom `userId` deals with. Empty while there is none. */
export const getCounterpartName = (request: HelpRequest, userId: string): string =>
  getFirstName(getCounterpart(request, userId)?.display_name ?? '');
