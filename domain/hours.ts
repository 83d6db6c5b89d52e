import { normalizeDigits } from './text';

const MINUTES_PER_HOUR = 60;
const MINUS_SIGN = '\u2212';
const CLOCK_PATTERN = /^(\d{1,3})\s*[:h]\s*([0-5]\d)$/;
const DECIMAL_PATTERN = /^(\d{1,3}\.?|\d{0,3}\.\d{1,2})$/;

/**
 * Parses typed hours (`1.5`, `1,5`, `1:30`, `1h30`, `1.5 h`) into integer minutes.
 * Returns null when `text` is not a duration or is not a whole number of minutes.
 */
export const parseHours = (text: string): number | null => {
  const normalized = normalizeDigits(text)
    .toLowerCase()
    .trim()
    .replace(/[,\u066B]/, '.')
    .replace(/\s*(h|hrs?|hours?)$/, '');

  const clockMatch = CLOCK_PATTERN.exec(normalized);
  if (clockMatch) return Number(clockMatch[1]) * MINUTES_PER_HOUR + Number(clockMatch[2]);

  if (!DECIMAL_PATTERN.test(normalized)) return null;
  const hundredths = Math.round(Number(normalized) * 100);
  const minutes = (hundredths * MINUTES_PER_HOUR) / 100;
  return Number.isInteger(minutes) ? minutes : null;
};

const formatMagnitude = (minutes: number, locale: string, minimumFractionDigits: number): string =>
  (Math.abs(minutes) / MINUTES_PER_HOUR).toLocaleString(locale, {
    minimumFractionDigits,
    maximumFractionDigits: 2,
  });

/** Formats minutes as hours with two decimals: 150 → `2.50`, -120 → `−2.00`. */
export const formatHours = (minutes: number, locale: string): string =>
  (minutes < 0 ? MINUS_SIGN : '') + formatMagnitude(minutes, locale, 2);

/** Like `formatHours`, with a plus sign on positive values: 120 → `+2.00`, 0 → `0.00`. */
export const formatSignedHours = (minutes: number, locale: string): string =>
  (minutes > 0 ? '+' : '') + formatHours(minutes, locale);

/** Formats a non-negative duration without trailing zeros: 90 → `1.5`, 60 → `1`. */
export const formatShortHours = (minutes: number, locale: string): string =>
  formatMagnitude(minutes, locale, 0);
