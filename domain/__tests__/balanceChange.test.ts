import { expect, test } from 'vitest';
import { getBalanceChange } from '../balanceChange';

const PREVIOUS = {
  given_minutes: 300,
  received_minutes: 120,
  badges: ['first_help'],
  last_exchange: { subject_type: 'request', subject_id: 'request-1', title: 'Rehang a gate' },
};

const getChangeTo = (fields) => getBalanceChange(PREVIOUS, { ...PREVIOUS, ...fields });

test('equal snapshots are no change', () => {
  expect(getChangeTo({})).toBeNull();
});

test.each([
  ['credited', { given_minutes: 360 }, 240],
  ['debited', { received_minutes: 360 }, -60],
  ['exchanged', { given_minutes: 360, received_minutes: 180 }, 180],
  ['corrected', { given_minutes: 240 }, 120],
  ['corrected', { received_minutes: 60 }, 240],
])('the change is %s for %j', (kind, fields, currentMinutes) => {
  expect(getChangeTo(fields)).toMatchObject({ kind, previousMinutes: 180, currentMinutes });
});

test('lists only the badges that are new', () => {
  const change = getChangeTo({ given_minutes: 600, badges: ['hours_10', 'first_help'] });
  expect(change.newBadges).toEqual(['hours_10']);
});

test('a badge without a credit refers to no exchange', () => {
  expect(getChangeTo({ badges: ['first_help', 'five_stars'] })).toMatchObject({
    kind: 'badge',
    exchange: null,
  });
});
