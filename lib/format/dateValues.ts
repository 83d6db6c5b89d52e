import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Date, an ISO instant, or a `YYYY-MM-DD` day. */
export type DateValue = Date | string;

/** A bare `YYYY-MM-DD` becomes local midnight, so it is the same day in every time zone. */
export const parseDate = (value: DateValue): Date =>
  typeof value === 'string' ? parseISO(value) : value;

/** The local day as `YYYY-MM-DD`. */
export const toDateString = (value: DateValue): string =>
  lightFormat(parseDate(value), 'yyyy-MM-dd');

/** The local time as `HH:mm`. */
export const toTimeString = (value: DateValue): string => lightFormat(parseDate(value), 'HH:mm');

/** Combines a local `YYYY-MM-DD` and `HH:mm`. */
export const combineDateAndTime = (date: string, time: string): Date => parseISO(`${date}T${time}`);
