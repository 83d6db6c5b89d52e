import type { DateRange } from '@hourkin/domain/api/dateRange';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { parseDate, toDateString } from '@/lib/format/dateValues';

export const RANGE_PRESETS = [
  'lastTwelveMonths',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_BOUNDS: Record<RangePreset, (today: Date) => [Date, Date]> = {
  lastTwelveMonths: (today) => [startOfMonth(subMonths(today, 11)), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisYear: (today) => [startOfYear(today), today],
  lastYear: (today) => [startOfYear(subMonths(today, 12)), endOfYear(subMonths(today, 12))],
};

/** `today` is a `YYYY-MM-DD` day in the community's time zone. */
export const getPresetRange = (preset: RangePreset, today: string): DateRange => {
  const [from, to] = PRESET_BOUNDS[preset](parseDate(today));
  return { from: toDateString(from), to: toDateString(to) };
};
