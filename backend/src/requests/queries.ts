import type { Page } from '@hourkin/domain/api/common';
import type { HelpRequest, requestRoutes } from '@hourkin/domain/api/requests';
import type { RouteQuery } from '@hourkin/domain/api/route';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { buildHasAllWordsSql } from '../db/search';
import { requireFound } from '../errors';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import {
  buildVisibleReviewsSql,
  serializeReview,
  type ReviewViewRow,
} from '../reviews/serialization';
import { buildRequestVisibleSql } from './visibility';

type RequestViewRow = Omit<HelpRequest, 'requester' | 'volunteer' | 'addressee' | 'reviews'> & {
  requester: MemberSummaryRow;
  volunteer: MemberSummaryRow | null;
  addressee: MemberSummaryRow | null;
  reviews: ReviewViewRow[];
  due_on: string | null;
};

// In every query of this module, $1 is the community's id and $2 is the viewer's id.

const buildHasReviewedSql = (userIdSql: string): string => `(
  r.completed_at IS NOT NULL
  AND (SELECT count(*) > 0 FROM reviews WHERE subject_id = r.id AND from_id = ${userIdSql}))`;

const CREDITED_MINUTES_SQL = `(
  SELECT sum(minutes) FROM ledger_entries
  WHERE side = 'given' AND (ref_id = r.id OR (subject_id = r.id AND reason = 'correction')))`;

const UNREAD_MESSAGE_COUNT_SQL = `(
  SELECT count(*) FROM messages
  WHERE thread_id = r.thread_id AND author_id <> $2 AND ${buildNotBlockedSql('$2', 'author_id')}
    AND created_at > coalesce(
      (SELECT read_until FROM thread_reads WHERE thread_id = r.thread_id AND user_id = $2),
      '-infinity'))`;

const SELECT_VISIBLE_REQUESTS = `
  SELECT r.id, r.community_id, r.requester_id, r.volunteer_id, r.addressee_id, r.title,
    r.description, r.category, r.est_minutes, r.actual_minutes, r.due_on, r.due_at, r.place,
    r.status, r.revision, r.worked_on, r.created_at, r.edited_at, r.declined_at, r.accepted_at,
    r.started_at, r.completed_at, r.closed_at, r.cancelled_at,
    ${buildMemberSummarySql('r.requester_id')} AS requester,
    ${buildMemberSummarySql('r.volunteer_id')} AS volunteer,
    ${buildMemberSummarySql('r.addressee_id')} AS addressee,
    ${buildHasReviewedSql('r.requester_id')} AS requester_has_reviewed,
    ${buildHasReviewedSql('r.volunteer_id')} AS volunteer_has_reviewed,
    CASE WHEN r.requester_id = $2 OR (r.volunteer_id = $2 AND r.status <> 'cancelled')
      THEN r.private_details END AS private_details,
    CASE WHEN r.completed_at IS NOT NULL
      THEN ${buildVisibleReviewsSql('r.id', '$2')} ELSE '[]' END AS reviews,
    CASE WHEN r.status = 'closed' THEN ${CREDITED_MINUTES_SQL} END AS credited_minutes,
    CASE WHEN $2 IN (r.requester_id, r.volunteer_id)
      THEN ${UNREAD_MESSAGE_COUNT_SQL} ELSE 0 END AS unread_message_count
  FROM requests r
  WHERE r.community_id = $1
    AND ${buildRequestVisibleSql('r', '$2')}`;

const IS_OVERDUE_SQL = `(
  r.due_at + r.est_minutes * interval '1 minute' < now()
  OR r.due_on < (SELECT (now() AT TIME ZONE time_zone)::date FROM communities WHERE id = $1))`;

const IS_WAITING_ON_VIEWER_SQL = `
  (r.status = 'completed' AND r.requester_id = $2 AND NOT ${buildHasReviewedSql('$2')})
  OR (r.status = 'completed' AND r.volunteer_id = $2 AND NOT ${buildHasReviewedSql('$2')})
  OR (r.status = 'accepted' AND r.volunteer_id = $2 AND ${IS_OVERDUE_SQL})
  OR (r.status = 'open' AND r.addressee_id = $2 AND r.declined_at IS NULL)
  OR (r.status = 'open' AND r.requester_id = $2 AND r.declined_at IS NOT NULL)
  OR (r.status = 'open' AND r.requester_id = $2 AND r.addressee_id IS NULL AND ${IS_OVERDUE_SQL})`;

/** A search ($4) matches when each of its words occurs in the title, description or place. */
const definePageQuery = (filterSql: string) =>
  defineQuery<RequestViewRow>(`
    ${SELECT_VISIBLE_REQUESTS} AND (${filterSql})
      AND ($3::text IS NULL OR r.category = $3)
      AND ($4 = '' OR ${buildHasAllWordsSql('r.search_text', '$4')})
      AND (r.created_at, r.id) < ($5, $6)
    ORDER BY r.created_at DESC, r.id DESC LIMIT $7`);

const PAGE_QUERIES = {
  open: definePageQuery(`r.status = 'open'`),
  mine: definePageQuery('r.requester_id = $2'),
  accepted: definePageQuery('r.volunteer_id = $2'),
  waiting: definePageQuery(IS_WAITING_ON_VIEWER_SQL),
};

const selectRequest = defineQuery<RequestViewRow>(`${SELECT_VISIBLE_REQUESTS} AND r.id = $3`);

const serializeRequest = (
  context: MemberContext,
  { due_on, ...row }: RequestViewRow,
): HelpRequest => ({
  ...row,
  due_at: due_on ?? row.due_at,
  requester: serializeMember(context, row.requester),
  volunteer: row.volunteer && serializeMember(context, row.volunteer),
  addressee: row.addressee && serializeMember(context, row.addressee),
  reviews: row.reviews.map((review) => serializeReview(context, review)),
});

export const getRequest = async (
  context: MemberContext,
  requestId: string,
): Promise<HelpRequest> => {
  const [row] = await selectRequest(context.db, [context.communityId, context.userId, requestId]);
  return serializeRequest(context, requireFound(row));
};

export const listRequests = async (
  context: MemberContext,
  query: RouteQuery<typeof requestRoutes.listRequests>,
): Promise<Page<HelpRequest>> => {
  const { db, communityId, userId } = context;
  const selectPage = PAGE_QUERIES[query.filter];
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) =>
      selectPage(db, [communityId, userId, query.category, query.search, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeRequest(context, row));
};
