import {
  formatDate,
  formatDateTime,
  formatDateTimeRange,
  formatRelativeDateTime,
  formatShortDate,
  formatTimeAgo,
} from '../dates';
import { parseDate } from '../dateValues';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 6, 14, 40) }));
afterEach(() => jest.useRealTimers());

test('parses a date without a time as local midnight', () => {
  expect(parseDate('2027-03-09')).toEqual(new Date(2027, 2, 9));
});

test('omits the current year', () => {
  expect(formatDate('2027-03-09')).toBe('Tue 9 Mar');
});

test('includes any other year', () => {
  expect(formatShortDate('2026-12-31')).toBe('31 Dec 2026');
});

test("formats the time with the locale's hour cycle", () => {
  expect(formatDateTime('2027-03-09T09:15')).toBe('Tue 9 Mar, 09:15');
});

test.each([
  ['2027-03-06T12:40', 'Today, 12:40'],
  ['2027-03-07T00:05', 'Tomorrow, 00:05'],
])('formatRelativeDateTime(%s) is %s', (value, expected) => {
  expect(formatRelativeDateTime(value)).toBe(expected);
});

test.each([
  ['2027-03-06T14:42', 'Just now'],
  ['2027-03-06T14:35', '5 min ago'],
  ['2027-03-06T12:40', '2 h ago'],
  ['2027-03-05T23:00', 'Yesterday'],
  ['2027-03-02T10:00', 'Tue 2 Mar'],
])('formatTimeAgo(%s) is %s', (value, expected) => {
  expect(formatTimeAgo(value)).toBe(expected);
});

test.each([
  ['2027-03-13T12:00', 'Sat 13 Mar, 10:00 – 12:00'],
  ['2027-03-14T12:00', 'Sat 13 Mar, 10:00 – Sun 14 Mar, 12:00'],
])('formats a range that ends at %s as %s', (end, expected) => {
  expect(formatDateTimeRange('2027-03-13T10:00', end)).toBe(expected);
});
