import { buildMemberSummarySql } from '../communities/memberSummary';

/**
 * Only the caller's own review is joined. The volunteer therefore sees the logged minutes until
 * the request closes, and learns nothing of what the requester confirmed.
 */
const PENDING_REQUESTS_SQL = `
  SELECT 'request' AS subject_type, r.id AS subject_id, r.title, r.completed_at AS pending_since,
    r.volunteer_id = $2 AS is_giver,
    coalesce(own.confirmed_minutes, r.actual_minutes) AS unsigned_minutes,
    CASE WHEN r.volunteer_id = $2 THEN r.requester_id ELSE r.volunteer_id END AS counterparty_id,
    CASE WHEN own.id IS NULL THEN 'caller' ELSE 'counterparty' END AS waiting_on
  FROM requests r LEFT JOIN reviews own ON own.subject_id = r.id AND own.from_id = $2
  WHERE r.community_id = $1 AND r.status = 'completed'
    AND (r.volunteer_id = $2 OR r.requester_id = $2)`;

/** Starts from the few unsettled classes. A join could start from the member's whole history. */
const PENDING_CLASSES_SQL = `
  SELECT 'class', o.id, o.title, o.held_at, o.teacher_id = $2,
    o.minutes * CASE WHEN o.teacher_id = $2 THEN attendee_count ELSE 1 END,
    nullif(o.teacher_id, $2), CASE WHEN o.teacher_id = $2 THEN 'attendees' ELSE 'caller' END
  FROM class_offers o, LATERAL (
    SELECT count(*) AS attendee_count, bool_or($2 IN (member_id, o.teacher_id)) AS is_party
    FROM class_seats WHERE offer_id = o.id AND attended) attendance
  WHERE o.community_id = $1 AND o.status = 'held' AND o.settled_at IS NULL AND is_party`;

/** A SQL expression for the pending exchanges of user `$2` in community `$1`, newest first. */
export const PENDING_EXCHANGES_SQL = `(
  SELECT coalesce(json_agg(json_build_object(
    'subject_type', subject_type, 'subject_id', subject_id, 'title', title,
    'side', CASE WHEN is_giver THEN 'given' ELSE 'received' END,
    'minutes', CASE WHEN is_giver THEN unsigned_minutes ELSE -unsigned_minutes END,
    'counterparty', ${buildMemberSummarySql('counterparty_id')},
    'waiting_on', waiting_on
  ) ORDER BY pending_since DESC, subject_id), '[]')
  FROM (${PENDING_REQUESTS_SQL} UNION ALL ${PENDING_CLASSES_SQL}) pending)`;
