import type { ImpactReport } from './api/impact';

export const IMPACT_METHOD_NOTES = ['hours', 'members', 'requests', 'money'] as const;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const UNDEFINED_FIGURE = '–';

type WaitFormatter = (unit: 'minutes' | 'hours' | 'days', count: number) => string;

const formatInLargestUnit = (minutes: number, formatWait: WaitFormatter): string => {
  if (minutes < MINUTES_PER_HOUR) return formatWait('minutes', minutes);
  if (minutes < 2 * MINUTES_PER_DAY) {
    return formatWait('hours', Math.round(minutes / MINUTES_PER_HOUR));
  }
  return formatWait('days', Math.round(minutes / MINUTES_PER_DAY));
};

/** The formatted figures that follow the hours given, in the order of the screen and the PDF. */
export const listImpactFigures = (
  report: ImpactReport,
  locale: string,
  formatWait: WaitFormatter,
) => {
  const { request_count, filled_request_count, median_wait_minutes } = report;
  const filledShare =
    request_count === 0
      ? UNDEFINED_FIGURE
      : (filled_request_count / request_count).toLocaleString(locale, { style: 'percent' });
  const usualWait =
    median_wait_minutes === null
      ? UNDEFINED_FIGURE
      : formatInLargestUnit(median_wait_minutes, formatWait);
  const otherTotals = report.other_currency_totals;
  const totals =
    report.raised_amount === 0 && otherTotals.length > 0 ? otherTotals : [report, ...otherTotals];
  const raisedAmounts = totals.map(({ currency, raised_amount }) =>
    raised_amount.toLocaleString(locale, { style: 'currency', currency }),
  );

  return [
    { name: 'exchanges', value: report.exchange_count.toLocaleString(locale) },
    { name: 'classes', value: report.class_count.toLocaleString(locale) },
    { name: 'givers', value: report.giver_count.toLocaleString(locale) },
    { name: 'receivers', value: report.receiver_count.toLocaleString(locale) },
    { name: 'activeMembers', value: report.active_member_count.toLocaleString(locale) },
    { name: 'newMembers', value: report.new_member_count.toLocaleString(locale) },
    { name: 'requests', value: request_count.toLocaleString(locale) },
    { name: 'filledShare', value: filledShare },
    { name: 'usualWait', value: usualWait },
    ...raisedAmounts.map((value) => ({ name: 'moneyRaised', value }) as const),
  ] as const;
};
