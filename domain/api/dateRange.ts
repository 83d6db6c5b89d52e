import * as v from 'valibot';
import { CalendarDateSchema } from '../fields';
import { messageKey } from '../validation';

/** Days in the community's time zone. Both ends are inclusive. */
export const DateRangeSchema = v.pipe(
  v.object({
    from: v.optional(CalendarDateSchema, '1970-01-01'),
    to: v.optional(CalendarDateSchema, '2199-12-31'),
  }),
  v.forward(
    v.check(({ from, to }) => from <= to, messageKey('end_before_start')),
    ['to'],
  ),
);
export type DateRange = v.InferOutput<typeof DateRangeSchema>;
