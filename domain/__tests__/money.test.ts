import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCurrencyFractionDigits, getRaisedPercent, parseMoney } from '../money';

const POUNDS = { fractionDigits: 2, decimalSeparator: '.', currencyLabels: ['GBP', '£'] };
const EUROS = { fractionDigits: 2, decimalSeparator: ',', currencyLabels: ['EUR', '€'] };
const YEN = { fractionDigits: 0, decimalSeparator: '.', currencyLabels: ['JPY', '¥'] };
const DINARS = { fractionDigits: 3, decimalSeparator: '.', currencyLabels: ['KWD'] };

describe('parseMoney', () => {
  it.each([
    ['250', '250'],
    [' £ 20.50 ', '20.5'],
    ['20 gbp', '20'],
    ['20,5', '20.5'],
    ['.5', '0.5'],
    ['20.', '20'],
    ['1,250', '1250'],
    ['1,250.50', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1 250,50', '1250.5'],
    ['1’250.50', '1250.5'],
    ['12,34,567', '1234567'],
    ['２０', '20'],
    ['٢٠٫٥', '20.5'],
  ])('reads %j as %s pounds', (text, amount) => {
    expect(parseMoney(text, POUNDS)).toEqual({ amount });
  });

  it.each([
    ['', 'format'],
    ['twenty', 'format'],
    ['-20', 'format'],
    ['2k', 'format'],
    ['50p', 'format'],
    ['1e3', 'format'],
    ['1,2,3', 'format'],
    ['20 50', 'format'],
    ['$20', 'currency'],
    ['1.250', 'ambiguous'],
    ['0.005', 'precision'],
    ['0.00', 'range'],
    ['1000000000000', 'range'],
  ])('rejects %j in pounds with the error %s', (text, error) => {
    expect(parseMoney(text, POUNDS)).toEqual({ error });
  });

  it.each([
    ['a locale with a decimal comma', '1250', EUROS],
    ['a currency without decimals', '1250', YEN],
    ['a currency with three decimals', '1.25', DINARS],
  ])('reads "1.250" in %s as %s', (_description, amount, notation) => {
    expect(parseMoney('1.250', notation)).toEqual({ amount });
  });

  it.each(['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
    'reads back any amount that Intl formats for %s',
    (locale) => {
      const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
      const property = fc.property(fc.integer({ min: 1 }), (cents) => {
        const euros = cents / 100;
        expect(parseMoney(formatter.format(euros), EUROS)).toEqual({ amount: String(euros) });
      });
      fc.assert(property, { seed: 1 });
    },
  );
});

it.each([
  ['GBP', 2],
  ['JPY', 0],
  ['KWD', 3],
])('%s has %i decimals', (currency, expected) => {
  expect(getCurrencyFractionDigits(currency)).toBe(expected);
});

it.each([
  [1240, 2000, 62],
  [0.29, 1, 29],
  [1999.99, 2000, 99],
  [3000, 2000, 150],
])('%s of %s is %i percent', (raised, goal, expected) => {
  expect(getRaisedPercent(raised, goal)).toBe(expected);
});
