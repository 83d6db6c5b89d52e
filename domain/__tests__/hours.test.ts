import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatHours, formatSignedHours, parseHours } from '../hours';

it.each(['1.5', '1,5', '1:30', ' 1,50 ', '1h30', '1.5 H', '1.5 hours', '１．５', '١٫٥', '१.५'])(
  'parses %j as 90 minutes',
  (text) => {
    expect(parseHours(text)).toBe(90);
  },
);

it.each(['', 'two', '-1', '1,500', '1:5', '1:75', '1.2.3', '1e1', '1 5'])('rejects %j', (text) => {
  expect(parseHours(text)).toBeNull();
});

it.each([
  [120, '+2.00'],
  [-120, '−2.00'],
  [0, '0.00'],
])('formats a balance of %d minutes as %s', (minutes, expected) => {
  expect(formatSignedHours(minutes, 'en-GB')).toBe(expected);
});

it('parses every formatted duration back to its minutes', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 96 }),
    fc.constantFrom('en-GB', 'es-ES', 'ar-EG'),
    (quarterCount, locale) => {
      expect(parseHours(formatHours(quarterCount * 15, locale))).toBe(quarterCount * 15);
    },
  );
  fc.assert(property, { seed: 1 });
});
