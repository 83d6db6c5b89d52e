import {
  DUE_SOON_DAYS,
  MISSING_REVIEW_DELAY_DAYS,
  NEWCOMER_DELAY_DAYS,
  type AttentionKind,
} from '@hourkin/domain/attention';
import { buildMemberSummarySql } from '../communities/memberSummary';
import { buildVisibleTitleSql } from './titles';

// In every fragment of this module, $1 is the community's id and $2 is the viewer's id. Each
// source has a partial index that ends in its (occurred_at, id), so a page reads only its rows.

/** An unfilled request stays listed for this long after its date. */
const UNFILLED_RETENTION_DAYS = 7;

/** The indexed due time. A bare date sorts as midnight UTC. */
const DUE_TIME_SQL = `coalesce(r.due_at, r.due_on::timestamp AT TIME ZONE 'UTC')`;

const buildRequestColumnsSql = (occurredAtSql: string): string => `
  r.id, 'request' AS subject_type, ${occurredAtSql} AS occurred_at,
  ${buildVisibleTitleSql('r.id', '$2')} AS title,
  ${buildMemberSummarySql('r.requester_id')} AS member,
  ${buildMemberSummarySql('r.volunteer_id')} AS other_member,
  r.actual_minutes AS logged_minutes,
  ($2 IN (r.requester_id, r.volunteer_id)) IS TRUE AS is_party`;

/** Selects the members of array `reviewerIdsSql` for whom an admin may enter the subject's review. */
const buildLateReviewersSql = (
  subjectIdSql: string,
  dueSinceSql: string,
  reviewerIdsSql: string,
) => `
  SELECT ${buildMemberSummarySql('reviewer.user_id')} FROM memberships reviewer
  WHERE reviewer.community_id = $1 AND reviewer.user_id = ANY (${reviewerIdsSql})
    AND NOT EXISTS (
      SELECT FROM reviews WHERE subject_id = ${subjectIdSql} AND from_id = reviewer.user_id)
    AND (reviewer.status = 'removed'
      OR ${dueSinceSql} <= now() - interval '${MISSING_REVIEW_DELAY_DAYS * 24} hours')`;

const LATE_PARTIES_SQL = buildLateReviewersSql(
  'r.id',
  'r.completed_at',
  'ARRAY[r.requester_id, r.volunteer_id]',
);

const ATTENDEE_IDS_SQL = 'SELECT member_id FROM class_seats WHERE offer_id = o.id AND attended';
const LATE_ATTENDEES_SQL = buildLateReviewersSql('o.id', 'o.held_at', `ARRAY(${ATTENDEE_IDS_SQL})`);

const OPEN_REPORTS_SQL = `
  SELECT id, 'report' AS subject_type, created_at AS occurred_at, reason,
    ${buildMemberSummarySql('reported_id')} AS member,
    ${buildMemberSummarySql('reporter_id')} AS other_member
  FROM reports
  WHERE community_id = $1 AND resolved_at IS NULL AND (reported_id <> $2 OR NOT EXISTS (
    SELECT FROM memberships
    WHERE community_id = $1 AND role = 'admin' AND status = 'active' AND user_id <> $2))`;

const UNFILLED_REQUESTS_SQL = `
  SELECT ${buildRequestColumnsSql(DUE_TIME_SQL)}, r.due_on, r.due_at FROM requests r
  WHERE r.community_id = $1 AND r.status = 'open' AND r.addressee_id IS NULL
    AND ${DUE_TIME_SQL} BETWEEN now() - interval '${UNFILLED_RETENTION_DAYS} days'
      AND now() + interval '${DUE_SOON_DAYS} days'`;

const UNREVIEWED_REQUESTS_SQL = `
  SELECT ${buildRequestColumnsSql('r.completed_at')},
    to_json(ARRAY(${LATE_PARTIES_SQL} ORDER BY reviewer.user_id = r.volunteer_id))
      AS missing_reviewers
  FROM requests r
  WHERE r.community_id = $1 AND r.status = 'completed' AND EXISTS (${LATE_PARTIES_SQL})`;

const UNREVIEWED_CLASSES_SQL = `
  SELECT o.id, 'class' AS subject_type, o.held_at AS occurred_at, o.title,
    ${buildMemberSummarySql('o.teacher_id')} AS member, NULL::json AS other_member,
    o.minutes AS logged_minutes, $2 = o.teacher_id OR $2 IN (${ATTENDEE_IDS_SQL}) AS is_party,
    to_json(ARRAY(${LATE_ATTENDEES_SQL} ORDER BY reviewer.joined_at)) AS missing_reviewers
  FROM class_offers o
  WHERE o.community_id = $1 AND o.status = 'held' AND o.settled_at IS NULL
    AND EXISTS (${LATE_ATTENDEES_SQL})`;

const OVERDUE_REQUESTS_SQL = `
  SELECT ${buildRequestColumnsSql(DUE_TIME_SQL)}, r.due_on, r.due_at FROM requests r
  WHERE r.community_id = $1 AND r.status = 'accepted' AND r.addressee_id IS NULL
    AND ${DUE_TIME_SQL} < now()
    AND coalesce(
      r.due_at + r.est_minutes * interval '1 minute',
      (r.due_on + 1)::timestamp AT TIME ZONE (SELECT time_zone FROM communities WHERE id = $1)
    ) < now()`;

const DISPUTED_REQUESTS_SQL = `
  SELECT ${buildRequestColumnsSql('r.closed_at')}, r.confirmed_minutes FROM requests r
  WHERE r.community_id = $1 AND r.confirmed_minutes * 2 < r.actual_minutes`;

const CANCELLED_WORK_SQL = `
  SELECT ${buildRequestColumnsSql('r.cancelled_at')} FROM requests r
  WHERE r.community_id = $1 AND r.status = 'cancelled' AND r.started_at IS NOT NULL`;

const EVENT_PROPOSALS_SQL = `
  SELECT id, 'event' AS subject_type, starts_at AS occurred_at, title, starts_at AS due_at,
    ${buildMemberSummarySql('created_by')} AS member
  FROM events WHERE community_id = $1 AND status = 'proposed'`;

const INACTIVE_NEWCOMERS_SQL = `
  SELECT m.user_id AS id, 'member' AS subject_type, m.joined_at AS occurred_at,
    ${buildMemberSummarySql('m.user_id')} AS member
  FROM memberships m
  WHERE m.community_id = $1 AND m.status = 'active' AND m.role = 'member'
    AND m.joined_at <= now() - interval '${NEWCOMER_DELAY_DAYS} days'
    AND NOT m.has_exchanged`;

/** The sources of one kind select the same columns. */
export const ATTENTION_SOURCES: Record<AttentionKind, string[]> = {
  report: [OPEN_REPORTS_SQL],
  request_unfilled: [UNFILLED_REQUESTS_SQL],
  review_missing: [UNREVIEWED_REQUESTS_SQL, UNREVIEWED_CLASSES_SQL],
  request_overdue: [OVERDUE_REQUESTS_SQL],
  hours_disputed: [DISPUTED_REQUESTS_SQL],
  work_cancelled: [CANCELLED_WORK_SQL],
  event_proposed: [EVENT_PROPOSALS_SQL],
  newcomer_inactive: [INACTIVE_NEWCOMERS_SQL],
};
