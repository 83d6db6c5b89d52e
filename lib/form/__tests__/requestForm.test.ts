import * as v from 'valibot';
import {
  createRequestFormSchema,
  EMPTY_REQUEST_VALUES,
  toRequestFormInput,
  type RequestFormValues,
} from '../requestForm';

const PAST_DATE = '2026-01-01';
const FUTURE_DATE = '2131-03-14';

const parseDueAt = (overrides: Partial<RequestFormValues>, savedDate?: string) => {
  const input = toRequestFormInput({
    ...EMPTY_REQUEST_VALUES,
    title: 'Lift',
    category: 'transport',
    timing: 'dated',
    ...overrides,
  });
  return v.parse(createRequestFormSchema(savedDate), input).due_at;
};

test('a date without a time stays a bare date', () => {
  expect(parseDueAt({ due_date: FUTURE_DATE })).toBe(FUTURE_DATE);
});

test("a date with a time is an instant in the device's time zone", () => {
  expect(parseDueAt({ due_date: FUTURE_DATE, due_time: '09:15' })).toBe(
    new Date(2131, 2, 14, 9, 15).toISOString(),
  );
});

test('a flexible request ignores a date that was entered earlier', () => {
  expect(parseDueAt({ timing: 'flexible', due_date: PAST_DATE })).toBeNull();
});

test.each([null, PAST_DATE])('a dated request rejects the date %s', (due_date) => {
  expect(() => parseDueAt({ due_date })).toThrow(v.ValiError);
});

test('a request to one member accepts a past date', () => {
  expect(parseDueAt({ due_date: PAST_DATE, addressee_id: 'priya' })).toBe(PAST_DATE);
});

test('an edit may keep a saved date that has passed', () => {
  expect(parseDueAt({ due_date: PAST_DATE }, PAST_DATE)).toBe(PAST_DATE);
});
