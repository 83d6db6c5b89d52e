import { countFractionDigits, getCurrencyFractionDigits, parseMoney } from '@hourkin/domain/money';
import { getLocales } from 'expo-localization';
import { getFormatLocale } from '@/lib/i18n';

/** The separator on the device's number keypad. */
const getDecimalSeparator = (): string => getLocales()[0].decimalSeparator ?? '.';

/** `1240` → `£1,240`, `187.5` → `£187.50`. */
export const formatMoney = (amount: number, currency: string): string => {
  const amountDigits = countFractionDigits(amount);
  const fractionDigits =
    amountDigits === 0 ? 0 : Math.max(amountDigits, getCurrencyFractionDigits(currency));
  return amount.toLocaleString(getFormatLocale(), {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
};

/** The text that `parseMoneyInput` reads back as `amount`. */
export const formatMoneyInput = (amount: number): string =>
  String(amount).replace('.', getDecimalSeparator());

const listCurrencyLabels = (currency: string): string[] =>
  (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat(getFormatLocale(), { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.,]/g, ''),
  );

export const parseMoneyInput = (text: string, currency: string) =>
  parseMoney(text, {
    fractionDigits: getCurrencyFractionDigits(currency),
    decimalSeparator: getDecimalSeparator(),
    currencyLabels: listCurrencyLabels(currency),
  });

/** Maps typed text to `AmountSchema`'s input: null when empty, and NaN when it cannot be parsed. */
export const toAmountInput = (text: string, currency: string): string | number | null =>
  text.trim() === '' ? null : (parseMoneyInput(text, currency).amount ?? Number.NaN);
