import { randomUUID } from 'node:crypto';
import type { moderationRoutes, Report, ReportReceipt } from '@hourkin/domain/api/moderation';
import type { RouteBody } from '@hourkin/domain/api/route';
import { IsNull } from 'typeorm';
import { publishAttentionChange } from '../admin/attentionChanges';
import { recordAdminAction } from '../communities/adminLog';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import { listAdminIds } from '../communities/queries';
import type { CommunityScope, MemberContext } from '../context';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { publishChange } from '../live/messages';
import { notifyMembers } from '../notifications/delivery';
import { ReportEntity } from './entities';
import { findReportSubject } from './reportSubjects';

type ReportViewRow = Omit<Report, 'reporter' | 'reported_member' | 'content'> & {
  reporter: MemberSummaryRow;
  reported_member: MemberSummaryRow;
};

const RECEIPT_COLUMNS_SQL = 'id, community_id, subject_type, subject_id, reason, note, created_at';

const selectReceipt = defineQuery<ReportReceipt>(
  `SELECT ${RECEIPT_COLUMNS_SQL} FROM reports WHERE id = $1`,
);

const selectReport = defineQuery<ReportViewRow>(`
  SELECT ${RECEIPT_COLUMNS_SQL}, resolved_at,
    ${buildMemberSummarySql('reporter_id')} AS reporter,
    ${buildMemberSummarySql('reported_id')} AS reported_member
  FROM reports WHERE id = $1`);

const upsertReport = defineQuery<{ id: string }>(`
  INSERT INTO reports
    (id, community_id, reporter_id, reported_id, subject_type, subject_id, reason, note)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT (community_id, subject_id, reporter_id) WHERE resolved_at IS NULL
  DO UPDATE SET reason = excluded.reason, note = coalesce(excluded.note, reports.note)
  RETURNING id`);

/** The admins who handle a report: all but the reported member, unless no other admin exists. */
const listModeratorIds = async (scope: CommunityScope, reportedId: string): Promise<string[]> => {
  const adminIds = await listAdminIds(scope);
  return adminIds.length > 1 ? adminIds.filter((id) => id !== reportedId) : adminIds;
};

export const createReport = async (
  context: MemberContext,
  { subject_type, subject_id, reason, note }: RouteBody<typeof moderationRoutes.createReport>,
): Promise<string> => {
  const { db, communityId, userId } = context;
  const subject = await findReportSubject(context, subject_type, subject_id);
  if (!subject?.isVisible) throw new ApiError(404, 'not_found');
  if (subject.authorId === userId) throw new ApiError(403, 'report_own');

  const newId = randomUUID();
  const values = [newId, communityId, userId, subject.authorId, subject_type, subject_id];
  const [row] = await upsertReport(db, [...values, reason, note]);
  const reportId = requireFound(row).id;

  const moderatorIds = await listModeratorIds(context, subject.authorId);
  await publishChange(context, 'report', reportId, moderatorIds);
  if (reportId === newId) {
    await notifyMembers(context, moderatorIds, {
      kind: 'report_received',
      actorId: userId,
      subjectType: 'report',
      subjectId: reportId,
    });
  }
  return reportId;
};

export const getReportReceipt = async (
  { db }: MemberContext,
  reportId: string,
): Promise<ReportReceipt> => {
  const [receipt] = await selectReceipt(db, [reportId]);
  return requireFound(receipt);
};

/** Throws a 404 unless the caller is one of the report's moderators. */
export const getReport = async (context: MemberContext, reportId: string): Promise<Report> => {
  const [row] = await selectReport(context.db, [reportId]);
  const report = requireFound(row);
  const moderatorIds = await listModeratorIds(context, report.reported_member.id);
  if (!moderatorIds.includes(context.userId)) throw new ApiError(404, 'not_found');

  const subject = await findReportSubject(context, report.subject_type, report.subject_id);
  return {
    ...report,
    reporter: serializeMember(context, report.reporter),
    reported_member: serializeMember(context, report.reported_member),
    content: subject?.content ?? null,
  };
};

export const resolveReport = async (context: MemberContext, reportId: string): Promise<void> => {
  const { id } = await getReport(context, reportId);
  const { affected } = await context.db.update(
    ReportEntity,
    { id, resolved_at: IsNull() },
    { resolved_at: new Date() },
  );
  if (affected === 0) return;
  await recordAdminAction(context, 'report_resolved', id);
  await publishAttentionChange(context, id);
};
