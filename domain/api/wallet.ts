import * as v from 'valibot';
import { BADGE_CODES } from '../badges';
import { SkillSchema } from '../fields';
import { EXCHANGE_TYPES, LEDGER_REASONS, LEDGER_SIDES } from '../ledger';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { DateRangeSchema } from './dateRange';
import { defineRoute } from './route';

/** The caller's side of a request or class. A teacher's side has no single `counterparty`. */
const exchangeEntries = {
  subject_type: v.picklist(EXCHANGE_TYPES),
  subject_id: v.string(),
  title: v.string(),
  side: v.picklist(LEDGER_SIDES),
  minutes: v.number(),
  counterparty: v.nullable(MemberSummarySchema),
};

const PendingExchangeSchema = v.object({
  ...exchangeEntries,
  waiting_on: v.picklist(['caller', 'counterparty', 'attendees']),
});
export type PendingExchange = v.InferOutput<typeof PendingExchangeSchema>;

const LedgerEntrySchema = v.object({
  ...exchangeEntries,
  id: v.string(),
  community_id: v.string(),
  user_id: v.string(),
  reason: v.picklist(LEDGER_REASONS),
  ref_id: v.string(),
  skill: SkillSchema,
  note: v.pipe(v.nullable(v.string()), v.description("A correction's explanation.")),
  worked_on: v.string(),
  created_at: v.string(),
});
export type LedgerEntry = v.InferOutput<typeof LedgerEntrySchema>;

/** `value` and `target` are minutes for the hour badges. For the others, a count up to `target`. */
const BadgeProgressSchema = v.object({
  code: v.picklist(BADGE_CODES),
  value: v.number(),
  target: v.number(),
  earned_at: v.nullable(v.string()),
});
export type BadgeProgress = v.InferOutput<typeof BadgeProgressSchema>;

const WalletSchema = v.object({
  balance_minutes: v.number(),
  given_minutes: v.number(),
  received_minutes: v.number(),
  pending_minutes: v.pipe(v.number(), v.description('Signed, and not part of the balance.')),
  pending: v.array(PendingExchangeSchema),
  months: v.array(
    v.object({ month: v.string(), given_minutes: v.number(), received_minutes: v.number() }),
  ),
  badge_progress: v.array(BadgeProgressSchema),
});
export type Wallet = v.InferOutput<typeof WalletSchema>;

export const BalanceSnapshotSchema = v.object({
  given_minutes: v.number(),
  received_minutes: v.number(),
  badges: v.array(v.picklist(BADGE_CODES)),
  last_exchange: v.nullable(v.pick(LedgerEntrySchema, ['subject_type', 'subject_id', 'title'])),
});
export type BalanceSnapshot = v.InferOutput<typeof BalanceSnapshotSchema>;

export const CategoryHoursSchema = v.object({ skill: SkillSchema, clock_minutes: v.number() });
export type CategoryHours = v.InferOutput<typeof CategoryHoursSchema>;

const StatementSchema = v.object({
  clock_minutes: v.number(),
  day_count: v.number(),
  categories: v.array(CategoryHoursSchema),
});
export type StatementSummary = v.InferOutput<typeof StatementSchema>;

export const walletRoutes = {
  getWallet: defineRoute({
    method: 'GET',
    path: '/communities/:id/wallet',
    summary: "Get the caller's balance, pending hours, last six months and badge progress",
    access: 'member',
    output: WalletSchema,
    topics: ['wallet', 'request', 'offer'],
  }),
  getBalanceSnapshot: defineRoute({
    method: 'GET',
    path: '/communities/:id/balance',
    summary: "Get the caller's totals, badges and last credited exchange, all as of one instant",
    access: 'member',
    output: BalanceSnapshotSchema,
    topics: ['wallet'],
  }),
  listLedgerEntries: defineRoute({
    method: 'GET',
    path: '/communities/:id/ledger',
    summary: "List the caller's ledger rows, newest first",
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(LedgerEntrySchema),
    topics: ['wallet', 'member'],
  }),
  getStatementSummary: defineRoute({
    method: 'GET',
    path: '/communities/:id/statement',
    summary: 'Total the clock hours that the caller gave between two dates, net of corrections',
    access: 'member',
    query: DateRangeSchema,
    output: StatementSchema,
    topics: ['wallet'],
  }),
  downloadStatement: defineRoute({
    method: 'GET',
    path: '/communities/:id/statement.pdf',
    summary: "Download the caller's statement of hours. It names no recipient",
    access: 'member',
    query: DateRangeSchema,
    responseType: 'application/pdf',
  }),
};
