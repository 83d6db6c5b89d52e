import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { getFormatLocale, i18n } from '@/lib/i18n';
import { parseDate, type DateValue } from './dateValues';

// Constructing an Intl.DateTimeFormat is too slow to repeat for every row of a list.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

const formatWithOptions = (value: DateValue, options: Intl.DateTimeFormatOptions): string => {
  const locale = getFormatLocale();
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(parseDate(value));
};

const getDayOptions = (value: DateValue): Intl.DateTimeFormatOptions => ({
  day: 'numeric',
  month: 'short',
  ...(!isThisYear(parseDate(value)) && { year: 'numeric' }),
});

/** `Tue 9 Mar`, with the year unless it is the current one. */
export const formatDate = (value: DateValue): string =>
  formatWithOptions(value, { weekday: 'short', ...getDayOptions(value) });

/** `Saturday 13 March`, with the year unless it is the current one. */
export const formatLongDate = (value: DateValue): string =>
  formatWithOptions(value, { ...getDayOptions(value), weekday: 'long', month: 'long' });

/** `Sat`. */
export const formatWeekday = (value: DateValue): string =>
  formatWithOptions(value, { weekday: 'short' });

/** `27 Feb`, with the year unless it is the current one. */
export const formatShortDate = (value: DateValue): string =>
  formatWithOptions(value, getDayOptions(value));

/** `09:15` or `9:15 AM`. */
export const formatTime = (value: DateValue): string =>
  formatWithOptions(value, { timeStyle: 'short' });

/** `March 2027`. */
export const formatMonthYear = (value: DateValue): string =>
  formatWithOptions(value, { month: 'long', year: 'numeric' });

/** `October` within the last eleven months, otherwise like `formatMonthYear`. */
export const formatRecentMonth = (value: DateValue): string =>
  differenceInCalendarMonths(new Date(), parseDate(value)) < 12
    ? formatWithOptions(value, { month: 'long' })
    : formatMonthYear(value);

/** `{ month: 'Mar', day: '13' }`. */
export const formatDateBlock = (value: DateValue): { month: string; day: string } => ({
  month: formatWithOptions(value, { month: 'short' }),
  day: formatWithOptions(value, { day: 'numeric' }),
});

/** `Sat 10:00`, for use beside a date block. */
export const formatWeekdayTime = (value: DateValue): string =>
  i18n.t('form.format.weekday_time', {
    weekday: formatWeekday(value),
    time: formatTime(value),
  });

/** `Tue 9 Mar, 09:15`. */
export const formatDateTime = (value: DateValue): string =>
  i18n.t('form.format.date_time', { date: formatDate(value), time: formatTime(value) });

/** `Yesterday`, `Today` or `Tomorrow`, otherwise like `formatDate`. */
export const formatRelativeDate = (value: DateValue): string => {
  const dayOffset = differenceInCalendarDays(parseDate(value), new Date());
  if (dayOffset === -1) return i18n.t('form.format.yesterday');
  if (dayOffset === 0) return i18n.t('form.format.today');
  if (dayOffset === 1) return i18n.t('form.format.tomorrow');
  return formatDate(value);
};

/** `Today, 12:40`. */
export const formatRelativeDateTime = (value: DateValue): string =>
  i18n.t('form.format.date_time', { date: formatRelativeDate(value), time: formatTime(value) });

/** `Just now`, `5 min ago`, `2 h ago`, `Yesterday`, then the date. */
export const formatTimeAgo = (value: DateValue): string => {
  const date = parseDate(value);
  const now = new Date();
  const minutes = differenceInMinutes(now, date);
  const hours = differenceInHours(now, date);
  if (minutes < 1) return i18n.t('form.format.just_now');
  if (hours < 1) return i18n.t('form.format.minutes_ago', { minutes });
  if (isSameDay(now, date)) return i18n.t('form.format.hours_ago', { hours });
  return formatRelativeDate(date);
};

/** `Sat 13 Mar, 10:00 – 12:00`. The end has its own date when it is on another day. */
export const formatDateTimeRange = (start: DateValue, end: DateValue): string =>
  i18n.t('form.format.range', {
    start: formatDateTime(start),
    end: isSameDay(parseDate(start), parseDate(end)) ? formatTime(end) : formatDateTime(end),
  });
