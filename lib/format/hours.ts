import { formatHours, formatShortHours, formatSignedHours } from '@hourkin/domain/hours';
import { getFormatLocale, i18n } from '@/lib/i18n';

const appendUnit = (hours: string): string => i18n.t('form.format.hours', { hours });

/** 150 → `2.50`, -120 → `−2.00`. */
export const formatHoursNumber = (minutes: number): string =>
  formatHours(minutes, getFormatLocale());

/** 120 → `+2.00`. */
export const formatSignedHoursNumber = (minutes: number): string =>
  formatSignedHours(minutes, getFormatLocale());

/** 150 → `2.50 h`. For logged and credited hours. */
export const formatHoursWithUnit = (minutes: number): string =>
  appendUnit(formatHoursNumber(minutes));

/** 120 → `+2.00 h`. For balances and changes to them. */
export const formatSignedHoursWithUnit = (minutes: number): string =>
  appendUnit(formatSignedHoursNumber(minutes));

/** 90 → `1.5 h`. For estimates and durations. */
export const formatShortHoursWithUnit = (minutes: number): string =>
  appendUnit(formatShortHours(minutes, getFormatLocale()));
