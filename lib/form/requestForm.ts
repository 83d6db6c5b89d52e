import { RequestFieldsSchema, type HelpRequest } from '@hourkin/domain/api/requests';
import { isCalendarDate } from '@hourkin/domain/dates';
import { CalendarDateSchema } from '@hourkin/domain/fields';
import type { Skill } from '@hourkin/domain/skills';
import { messageKey } from '@hourkin/domain/validation';
import * as v from 'valibot';
import { combineDateAndTime, toDateString, toTimeString } from '@/lib/format/dateValues';

export interface RequestFormValues {
  title: string;
  description: string;
  category: Skill | null;
  est_minutes: number;
  timing: 'flexible' | 'dated';
  due_date: string | null;
  due_time: string | null;
  place: string;
  private_details: string;
  addressee_id: string | null;
}

export const FLEXIBLE_TIMING = { timing: 'flexible', due_date: null, due_time: null } as const;

export const EMPTY_REQUEST_VALUES: RequestFormValues = {
  ...FLEXIBLE_TIMING,
  title: '',
  description: '',
  category: null,
  est_minutes: 60,
  place: '',
  private_details: '',
  addressee_id: null,
};

export const toRequestFormValues = ({ due_at, ...request }: HelpRequest): RequestFormValues => ({
  title: request.title,
  description: request.description,
  category: request.category,
  est_minutes: request.est_minutes,
  timing: due_at ? 'dated' : 'flexible',
  due_date: due_at && toDateString(due_at),
  due_time: due_at && !isCalendarDate(due_at) ? toTimeString(due_at) : null,
  place: request.place ?? '',
  private_details: request.private_details ?? '',
  addressee_id: request.addressee_id,
});

/** Ignores the date of a flexible request, and makes a dated request's missing date invalid. */
export const toRequestFormInput = (values: RequestFormValues): RequestFormValues =>
  values.timing === 'flexible'
    ? { ...values, ...FLEXIBLE_TIMING }
    : { ...values, due_date: values.due_date ?? '' };

/**
 * A past date is valid only when it is `savedDate`, or when one member is asked, which is how
 * help that was already given gets recorded.
 */
export const createRequestFormSchema = (savedDate: string | null = null) =>
  v.pipe(
    v.object({
      ...v.omit(RequestFieldsSchema, ['due_at']).entries,
      due_date: v.nullable(CalendarDateSchema),
      due_time: v.nullable(v.pipe(v.string(), v.isoTime(messageKey('date_time')))),
      addressee_id: v.nullable(v.string()),
    }),
    v.forward(
      v.partialCheck(
        [['due_date'], ['addressee_id']],
        ({ due_date, addressee_id }) =>
          due_date === null ||
          due_date === savedDate ||
          addressee_id !== null ||
          due_date >= toDateString(new Date()),
        messageKey('date_in_past'),
      ),
      ['due_date'],
    ),
    v.transform(({ due_date, due_time, ...fields }) => ({
      ...fields,
      due_at:
        due_date && due_time ? combineDateAndTime(due_date, due_time).toISOString() : due_date,
    })),
  );
