import * as v from 'valibot';
import { DateRangeSchema } from './dateRange';
import { defineRoute } from './route';
import { CategoryHoursSchema } from './wallet';

const createFigureSchema = (definition: string) => v.pipe(v.number(), v.description(definition));

/** Work counts on its `worked_on` day, net of corrections. An exchange of zero hours is left out. */
const ImpactReportSchema = v.object({
  clock_minutes: createFigureSchema('Elapsed time given: a 2 h class for 7 counts 120.'),
  exchange_count: createFigureSchema('Credited requests.'),
  class_count: createFigureSchema('Credited classes.'),
  giver_count: v.number(),
  receiver_count: v.number(),
  active_member_count: createFigureSchema('People who gave or received, whatever their balance.'),
  new_member_count: v.number(),
  request_count: createFigureSchema('Requests posted in the period, cancelled ones included.'),
  filled_request_count: createFigureSchema('Those that are accepted, completed or closed.'),
  median_wait_minutes: v.nullable(createFigureSchema('From posting to acceptance.')),
  raised_amount: createFigureSchema('The sum of the donations recorded in `currency`.'),
  currency: v.string(),
  other_currency_totals: v.pipe(
    v.array(v.object({ currency: v.string(), raised_amount: v.number() })),
    v.description('The donations in currencies that the community used before.'),
  ),
  months: v.array(v.object({ month: v.string(), clock_minutes: v.number() })),
  categories: v.array(CategoryHoursSchema),
});
export type ImpactReport = v.InferOutput<typeof ImpactReportSchema>;

export const impactRoutes = {
  getImpactReport: defineRoute({
    method: 'GET',
    path: '/communities/:id/impact',
    summary: "Get the community's figures between two dates",
    access: 'admin',
    query: DateRangeSchema,
    output: ImpactReportSchema,
    topics: ['community', 'event', 'member', 'offer', 'request', 'wallet'],
  }),
  downloadImpactReport: defineRoute({
    method: 'GET',
    path: '/communities/:id/impact.pdf',
    summary: 'Download the impact report. It names no member',
    access: 'admin',
    query: DateRangeSchema,
    responseType: 'application/pdf',
  }),
  downloadLedgerCsv: defineRoute({
    method: 'GET',
    path: '/communities/:id/ledger.csv',
    summary: 'Download every ledger row, or those for work between two dates',
    access: 'admin',
    query: DateRangeSchema,
    responseType: 'text/csv',
  }),
  downloadMembersCsv: defineRoute({
    method: 'GET',
    path: '/communities/:id/members.csv',
    summary: 'Download all present and former members with their totals',
    access: 'admin',
    responseType: 'text/csv',
  }),
};
