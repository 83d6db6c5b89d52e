import { expect, test } from 'vitest';
import { listImpactFigures } from '../impactFigures';

const EMPTY_REPORT = {
  exchange_count: 0,
  class_count: 0,
  giver_count: 0,
  receiver_count: 0,
  active_member_count: 0,
  new_member_count: 0,
  request_count: 0,
  filled_request_count: 0,
  median_wait_minutes: null,
  raised_amount: 0,
  other_currency_totals: [],
  currency: 'GBP',
};

const formatWait = (unit, count) => `${count} ${unit}`;

const getFigureValue = (name, fields) =>
  listImpactFigures({ ...EMPTY_REPORT, ...fields }, 'en-GB', formatWait).find(
    (figure) => figure.name === name,
  ).value;

test.each([
  [0, 0, '–'],
  [2, 3, '67%'],
])('%i of %i requests filled is %s', (filled_request_count, request_count, expectedValue) => {
  expect(getFigureValue('filledShare', { filled_request_count, request_count })).toBe(
    expectedValue,
  );
});

test.each([
  [null, '–'],
  [59, '59 minutes'],
  [47 * 60, '47 hours'],
  [48 * 60, '2 days'],
])('a median wait of %s minutes is %s', (median_wait_minutes, expectedValue) => {
  expect(getFigureValue('usualWait', { median_wait_minutes })).toBe(expectedValue);
});

test('money that was raised only in an earlier currency is shown without a zero', () => {
  const other_currency_totals = [{ currency: 'EUR', raised_amount: 12 }];
  expect(getFigureValue('moneyRaised', { other_currency_totals })).toBe('€12.00');
});
