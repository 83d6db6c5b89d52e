import { normalizeDigits } from './text';

// An amount has at most 15 digits, so a number holds it without loss. PostgreSQL's numeric type
// computes all sums.

const AMOUNT_PATTERN = /^\d{1,12}(\.\d{1,3})?$/;
const AFFIX_PATTERN = /^([^\d.,]*)([\d.,' \u066B]*\d[.,]?)(\D*)$/;
const DECIMAL_PATTERN = /^(.*)([.,\u066B])(\d*)$/;
/** Groups of three digits; inner groups of two are the Indian numbering system. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

export interface MoneyNotation {
  /** The number of decimals of the currency. */
  fractionDigits: number;
  /** The decimal separator of the user's locale. */
  decimalSeparator: string;
  /** The code and symbols that may precede or follow the number. */
  currencyLabels: readonly string[];
}

type MoneyError = 'format' | 'ambiguous' | 'currency' | 'precision' | 'range';
type MoneyResult = { amount: string; error?: never } | { amount?: never; error: MoneyError };

export const getCurrencyFractionDigits = (currency: string): number =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits ?? 2;

/** Removes leading zeros and trailing decimal zeros: `020.50` → `20.5`. */
export const normalizeAmount = (decimal: string): string =>
  decimal.replace(/^0+(?=\d)/, '').replace(/^(\d+)(?:(\.\d*[1-9])0*|\.0*)$/, '$1$2');

/** True when the normalized `amount` is above zero and fits `numeric(15, 3)`. */
export const isValidAmount = (amount: string): boolean =>
  AMOUNT_PATTERN.test(amount) && amount !== '0';

export const countFractionDigits = (amount: number | string): number =>
  String(amount).split('.')[1]?.length ?? 0;

const removeGrouping = (integer: string): string => integer.replace(/\D/g, '');

const parseDecimal = (number: string): MoneyResult => {
  const [, integer = number, separator = '.', fraction = ''] = DECIMAL_PATTERN.exec(number) ?? [];
  const isGrouped = GROUPED_INTEGER_PATTERN.test(integer) && !integer.includes(separator);
  if (!isGrouped && !/^\d*$/.test(integer)) return { error: 'format' };
  return { amount: normalizeAmount(`0${removeGrouping(integer)}.${fraction}`) };
};

const parseNumber = (number: string, notation: MoneyNotation): MoneyResult => {
  if (!GROUPED_INTEGER_PATTERN.test(number)) return parseDecimal(number);

  // `1.250` is 1250 or 1.25. It is accepted only where the locale and the currency agree.
  const separator = SINGLE_GROUP_PATTERN.exec(number)?.[1];
  if (separator && notation.fractionDigits > 0) {
    const isDecimalInLocale = separator === notation.decimalSeparator;
    const isDecimalInCurrency = notation.fractionDigits >= 3;
    if (isDecimalInLocale !== isDecimalInCurrency) return { error: 'ambiguous' };
    if (isDecimalInLocale) return parseDecimal(number);
  }
  return { amount: removeGrouping(number) };
};

const normalizeLabel = (label: string): string =>
  label.normalize('NFKC').replace(/[\s.]/g, '').toLowerCase();

/** Parses typed money (`1,250.50`, `1.250,50`, `£ 20`, `20,5`, `٢٠`) into a normalized amount. */
export const parseMoney = (text: string, notation: MoneyNotation): MoneyResult => {
  const normalizedText = normalizeDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2019\u066C]/g, "'");
  const [, prefix = '', number, suffix = ''] = AFFIX_PATTERN.exec(normalizedText) ?? [];
  if (!number) return { error: 'format' };

  const allowedAffixes = ['', ...notation.currencyLabels.map(normalizeLabel)];
  const unknownAffix = [prefix, suffix]
    .map(normalizeLabel)
    .find((affix) => !allowedAffixes.includes(affix));
  if (unknownAffix) return { error: /\p{Sc}/u.test(unknownAffix) ? 'currency' : 'format' };

  const result = parseNumber(number, notation);
  if (result.error) return result;
  if (countFractionDigits(result.amount) > notation.fractionDigits) return { error: 'precision' };
  return isValidAmount(result.amount) ? result : { error: 'range' };
};

const toThousandths = (amount: number): bigint => BigInt(Math.round(amount * 1000));

/** The whole percentage of `goalAmount` that is raised, rounded down. It may exceed 100. */
export const getRaisedPercent = (raisedAmount: number, goalAmount: number): number =>
  Number((toThousandths(raisedAmount) * BigInt(100)) / toThousandths(goalAmount));
