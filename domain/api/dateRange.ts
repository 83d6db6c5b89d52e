import * as v from 'valibot';
import { CalendarDateSchema } from '../fields';
import { messageKey } from '../validation';

export const EARLIEST_DATE = '1970-01-01';
const LATEST_DATE = '2199-12-31';

/** Days in the community's time zone. Both ends are inclusive. */
export const DateRangeSchema = v.pipe(
  v.object({
    from: v.optional(CalendarDateSchema, EARLIEST_DATE),
    to: v.optional(CalendarDateSchema, LATEST_DATE),
  }),
  v.forward(
    v.check(({ from, to }) => from <= to, messageKey('end_before_start')),
    ['to'],
  ),
);
export type DateRange = v.InferOutput<typeof DateRangeSchema>;
