import * as v from 'valibot';
import { CommentSchema, IdSchema } from '../fields';
import { REQUEST_STATUSES } from '../requestTransitions';
import { messageKey } from '../validation';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

const ReportSubjectTypeSchema = v.picklist(['post', 'reply', 'request', 'review', 'member']);
export type ReportSubjectType = v.InferOutput<typeof ReportSubjectTypeSchema>;

export const REPORT_REASONS = ['abuse', 'safety', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const ReportReceiptSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  subject_type: ReportSubjectTypeSchema,
  subject_id: v.string(),
  reason: v.picklist(REPORT_REASONS),
  note: v.nullable(v.string()),
  created_at: v.string(),
});
export type ReportReceipt = v.InferOutput<typeof ReportReceiptSchema>;

const ReportedContentSchema = v.object({
  title: v.nullable(v.string()),
  text: v.nullable(v.string()),
  stars: v.nullable(v.number()),
  post_id: v.pipe(v.nullable(v.string()), v.description('The post, or the post of the reply.')),
  is_hidden: v.boolean(),
  is_addressed: v.boolean(),
  request_status: v.nullable(v.picklist(REQUEST_STATUSES)),
});

const ReportSchema = v.object({
  ...ReportReceiptSchema.entries,
  reporter: MemberSummarySchema,
  reported_member: MemberSummarySchema,
  content: v.pipe(
    v.nullable(ReportedContentSchema),
    v.description('The subject as it is now. Null once it has been deleted.'),
  ),
  resolved_at: v.nullable(v.string()),
});
export type Report = v.InferOutput<typeof ReportSchema>;

const BLOCK_TOPICS = ['member', 'post', 'reply', 'message'] as const;

export const moderationRoutes = {
  createReport: defineRoute({
    method: 'POST',
    path: '/communities/:id/reports',
    summary: "Report something to the admins. A repeat updates the caller's open report",
    access: 'member',
    body: v.object({
      subject_type: ReportSubjectTypeSchema,
      subject_id: IdSchema,
      reason: v.picklist(REPORT_REASONS, messageKey('choice')),
      note: CommentSchema,
    }),
    output: ReportReceiptSchema,
    status: 201,
    topics: ['report'],
  }),
  getReport: defineRoute({
    method: 'GET',
    path: '/reports/:id',
    summary: 'Get a report. An admin sees one about themselves only if there is no other admin',
    access: 'admin',
    output: ReportSchema,
    resource: 'report',
    topics: ['report', 'post', 'reply', 'request', 'member'],
  }),
  removeReportedContent: defineRoute({
    method: 'POST',
    path: '/reports/:id/remove-content',
    summary: "Remove a reported review's comment, or cancel a reported request that is open",
    access: 'admin',
    output: ReportSchema,
    resource: 'report',
    topics: ['report', 'request', 'offer', 'member'],
  }),
  resolveReport: defineRoute({
    method: 'POST',
    path: '/reports/:id/resolve',
    summary: 'Mark a report as handled',
    access: 'admin',
    output: ReportSchema,
    resource: 'report',
    topics: ['report'],
  }),
  blockMember: defineRoute({
    method: 'POST',
    path: '/communities/:id/members/:user_id/block',
    summary: 'Block a member. The block applies in every community',
    access: 'member',
    topics: BLOCK_TOPICS,
  }),
  listBlockedMembers: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the members whom the caller has blocked, newest first',
    access: 'user',
    query: PageQuerySchema,
    output: createPageSchema(v.object({ ...MemberSummarySchema.entries, blocked_at: v.string() })),
    topics: ['member'],
  }),
  unblockMember: defineRoute({
    method: 'DELETE',
    path: '/me/blocks/:user_id',
    summary: 'Unblock a member',
    access: 'user',
    topics: BLOCK_TOPICS,
  }),
};
