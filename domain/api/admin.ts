import * as v from 'valibot';
import { ADMIN_ACTIONS } from '../adminActions';
import { ATTENTION_COUNT_LIMIT, ATTENTION_KINDS } from '../attention';
import {
  ConfirmedDurationSchema,
  createRequiredTextSchema,
  IdSchema,
  SkillSchema,
} from '../fields';
import { EXCHANGE_TYPES } from '../ledger';
import { COMMENT_MAX_LENGTH } from '../limits';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { REPORT_REASONS } from './moderation';
import { ReviewInputSchema } from './reviews';
import { defineRoute } from './route';

const VisibleTitleSchema = v.pipe(
  v.nullable(v.string()),
  v.description(
    'Null for a request that is addressed to one member, unless the caller is a party.',
  ),
);

const AttentionKindSchema = v.picklist(ATTENTION_KINDS);
const AttentionStatusSchema = v.picklist(['open', 'dismissed']);
export type AttentionStatus = v.InferOutput<typeof AttentionStatusSchema>;

const AttentionItemSchema = v.object({
  id: v.pipe(v.string(), v.description("The subject's id.")),
  kind: AttentionKindSchema,
  subject_type: v.picklist(['request', 'class', 'event', 'report', 'member']),
  occurred_at: v.string(),
  title: VisibleTitleSchema,
  member: v.pipe(
    MemberSummarySchema,
    v.description('The requester, teacher, proposer, reported member or newcomer.'),
  ),
  other_member: v.pipe(
    v.nullable(MemberSummarySchema),
    v.description('The volunteer or the reporter.'),
  ),
  due_at: v.nullable(v.string()),
  logged_minutes: v.nullable(v.number()),
  confirmed_minutes: v.nullable(v.number()),
  reason: v.nullable(v.picklist(REPORT_REASONS)),
  missing_reviewers: v.array(MemberSummarySchema),
  is_party: v.pipe(v.boolean(), v.description('True when the caller took part in the exchange.')),
});
export type AttentionItem = v.InferOutput<typeof AttentionItemSchema>;

/** A credited request or class. `minutes` are net of corrections. */
const ExchangeSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  subject_type: v.picklist(EXCHANGE_TYPES),
  title: VisibleTitleSchema,
  skill: SkillSchema,
  worked_on: v.string(),
  giver: MemberSummarySchema,
  minutes: v.number(),
  receivers: v.array(v.object({ member: MemberSummarySchema, minutes: v.number() })),
  corrections: v.array(
    v.object({
      id: v.string(),
      admin: MemberSummarySchema,
      minutes: v.number(),
      note: v.string(),
      created_at: v.string(),
    }),
  ),
  created_at: v.string(),
});
export type Exchange = v.InferOutput<typeof ExchangeSchema>;

const AdminLogEntrySchema = v.object({
  id: v.string(),
  action: v.picklist(ADMIN_ACTIONS),
  actor: MemberSummarySchema,
  subject_id: v.string(),
  member: v.pipe(v.nullable(MemberSummarySchema), v.description('Set when it is the subject.')),
  title: VisibleTitleSchema,
  created_at: v.string(),
});
export type AdminLogEntry = v.InferOutput<typeof AdminLogEntrySchema>;

const OptionsSchema = v.array(v.object({ value: v.string(), label: v.string() }));
const RegionOptionsSchema = v.object({ time_zones: OptionsSchema, currencies: OptionsSchema });
export type RegionOptions = v.InferOutput<typeof RegionOptionsSchema>;

const ATTENTION_TOPICS = ['report', 'request', 'offer', 'event', 'member'] as const;
const EXCHANGE_TOPICS = ['wallet', 'request', 'offer', 'member'] as const;
const attentionStatusEntries = { status: v.optional(AttentionStatusSchema, 'open') };

export const adminRoutes = {
  countAttentionItems: defineRoute({
    method: 'GET',
    path: '/communities/:id/attention-counts',
    summary: `Count what needs attention, up to ${ATTENTION_COUNT_LIMIT} of each kind`,
    access: 'admin',
    query: v.object(attentionStatusEntries),
    output: v.object({
      counts: v.array(v.object({ kind: AttentionKindSchema, count: v.number() })),
    }),
    topics: ATTENTION_TOPICS,
  }),
  listAttentionItems: defineRoute({
    method: 'GET',
    path: '/communities/:id/attention',
    summary: 'List one kind of item that needs attention, oldest first',
    access: 'admin',
    query: v.object({
      ...PageQuerySchema.entries,
      ...attentionStatusEntries,
      kind: AttentionKindSchema,
    }),
    output: createPageSchema(AttentionItemSchema),
    topics: ATTENTION_TOPICS,
  }),
  updateAttentionItem: defineRoute({
    method: 'PATCH',
    path: '/communities/:id/attention/:subject_id',
    summary: 'Dismiss an item for all admins, or reopen it. A report is resolved instead',
    access: 'admin',
    body: v.object({
      kind: v.pipe(AttentionKindSchema, v.notValue('report')),
      status: AttentionStatusSchema,
    }),
    topics: ['report'],
  }),
  enterMissingReview: defineRoute({
    method: 'POST',
    path: '/communities/:id/missing-reviews',
    summary: 'Enter a review for a member who has left, or who has owed it for 7 days',
    access: 'admin',
    body: v.object({
      ...ReviewInputSchema.entries,
      subject_type: v.picklist(EXCHANGE_TYPES),
      subject_id: IdSchema,
      reviewer_id: IdSchema,
      confirmed_minutes: v.nullish(ConfirmedDurationSchema),
    }),
    topics: EXCHANGE_TOPICS,
  }),
  listMemberExchanges: defineRoute({
    method: 'GET',
    path: '/communities/:id/members/:user_id/exchanges',
    summary: 'List the credited requests and classes that a member took part in, newest first',
    access: 'admin',
    query: PageQuerySchema,
    output: createPageSchema(ExchangeSchema),
    resource: 'exchange',
    topics: EXCHANGE_TOPICS,
  }),
  getExchange: defineRoute({
    method: 'GET',
    path: '/communities/:id/exchanges/:exchange_id',
    summary: 'Get a credited request or class, with its corrections',
    access: 'admin',
    output: ExchangeSchema,
    resource: 'exchange',
    topics: EXCHANGE_TOPICS,
  }),
  correctCredit: defineRoute({
    method: 'POST',
    path: '/communities/:id/exchanges/:exchange_id/correct',
    summary: 'Lower to `minutes` what each receiver pays, or what only `receiver_id` pays',
    access: 'admin',
    body: v.object({
      minutes: ConfirmedDurationSchema,
      receiver_id: v.nullish(IdSchema),
      note: createRequiredTextSchema(COMMENT_MAX_LENGTH),
    }),
    output: ExchangeSchema,
    resource: 'exchange',
    topics: EXCHANGE_TOPICS,
  }),
  getRegionOptions: defineRoute({
    method: 'GET',
    path: '/region-options',
    summary: 'List the time zones and currencies that a community can use, with their names',
    access: 'user',
    output: RegionOptionsSchema,
  }),
  listAdminLog: defineRoute({
    method: 'GET',
    path: '/communities/:id/admin-log',
    summary: 'List who did which admin act, newest first',
    access: 'admin',
    query: PageQuerySchema,
    output: createPageSchema(AdminLogEntrySchema),
    topics: [...ATTENTION_TOPICS, 'community', 'committee', 'post', 'reply'],
  }),
};
