import { expect, it } from 'vitest';
import { getCalendarDate } from '../dates';

it('returns the date in the given time zone', () => {
  expect(getCalendarDate(new Date('2027-03-09T23:30:00Z'), 'Asia/Tokyo')).toBe('2027-03-10');
});

it('returns the local date for a time zone that the runtime does not know', () => {
  expect(getCalendarDate(new Date(2027, 2, 9, 23, 30), 'Europe/Unknown')).toBe('2027-03-09');
});
