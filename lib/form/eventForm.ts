import { NewEventSchema, type EventType } from '@hourkin/domain/api/eventFields';
import type { CommunityEvent } from '@hourkin/domain/api/events';
import { isCalendarDate } from '@hourkin/domain/dates';
import { getDisplayType, hasEnded } from '@hourkin/domain/events';
import { messageKey } from '@hourkin/domain/validation';
import { addWeeks } from 'date-fns/addWeeks';
import * as v from 'valibot';
import { combineDateAndTime, toDateString } from '@/lib/format/dateValues';
import { formatMoneyInput, toAmountInput } from '@/lib/format/money';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_MS = 2 * 60 * 60 * 1000;

export interface EventFormValues {
  type: EventType;
  title: string;
  description: string;
  committee_id: string | null;
  starts_at: string | null;
  ends_at: string | null;
  location: string;
  goal_amount: string;
  donation_url: string;
}

export const UpcomingEventSchema = v.pipe(
  NewEventSchema,
  v.forward(
    v.partialCheck([['ends_at']], (event) => !hasEnded(event), messageKey('date_in_past')),
    ['ends_at'],
  ),
);

/** The time from start to end, or the default duration where they do not form a period. */
export const getDurationMs = (start: string | null, end: string | null): number => {
  const durationMs = Date.parse(end ?? '') - Date.parse(start ?? '');
  return durationMs > 0 ? durationMs : DEFAULT_DURATION_MS;
};

export const addDuration = (start: string, durationMs: number): string =>
  new Date(Date.parse(start) + durationMs).toISOString();

/** The values of an evening event on `date`, or a week from today without a valid `date`. */
export const createEventFormValues = (
  committeeId: string | null,
  date: string | undefined,
): EventFormValues => {
  const day = date && isCalendarDate(date) ? date : toDateString(addWeeks(new Date(), 1));
  const start = combineDateAndTime(day, DEFAULT_START_TIME).toISOString();
  return {
    type: 'event',
    title: '',
    description: '',
    committee_id: committeeId,
    starts_at: start,
    ends_at: addDuration(start, DEFAULT_DURATION_MS),
    location: '',
    goal_amount: '',
    donation_url: '',
  };
};

export const toEventFormValues = (event: CommunityEvent): EventFormValues => ({
  type: getDisplayType(event),
  title: event.title,
  description: event.description,
  committee_id: event.committee_id,
  starts_at: event.starts_at,
  ends_at: event.ends_at,
  location: event.location ?? '',
  goal_amount: event.goal_amount === null ? '' : formatMoneyInput(event.goal_amount),
  donation_url: event.donation_url ?? '',
});

/** Parses the typed goal. The goal and the link are cleared unless the type is `fundraiser`. */
export const toEventFormInput = (values: EventFormValues, currency: string) =>
  values.type === 'fundraiser'
    ? { ...values, goal_amount: toAmountInput(values.goal_amount, currency) }
    : { ...values, goal_amount: null, donation_url: null };
