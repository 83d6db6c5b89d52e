import { setTimeout } from 'node:timers/promises';
import type { SampleCommunity } from '../community';

const JOB_POLL_INTERVAL_MS = 50;

/** How many days ago each phase of a request took place. Fractions are allowed. */
export interface RequestAges {
  posted: number;
  accepted?: number;
  /** The start, the completion or cancellation, and the reviews. */
  worked?: number;
}

export type RequestTimeline = RequestAges & { id: string };

const BACKDATE_REQUESTS_SQL = `
  WITH ages AS (
    SELECT id, posted * interval '1 day' AS posted, coalesce(accepted, 0) * interval '1 day' AS accepted,
      coalesce(worked, 0) * interval '1 day' AS worked
    FROM json_to_recordset($1) AS t(id uuid, posted float, accepted float, worked float)),
  updated_reviews AS (
    UPDATE reviews SET created_at = created_at - worked FROM ages WHERE subject_id = ages.id),
  updated_messages AS (
    UPDATE messages m SET created_at = m.created_at - accepted
    FROM ages JOIN requests r USING (id) WHERE m.thread_id = r.thread_id),
  updated_reads AS (
    UPDATE thread_reads t SET read_until = read_until - accepted
    FROM ages JOIN requests r USING (id) WHERE t.thread_id = r.thread_id),
  updated_notifications AS (
    UPDATE notifications SET created_at = created_at - CASE
      WHEN kind IN ('request_created', 'request_addressed') THEN posted
      WHEN kind IN ('request_accepted', 'message') THEN accepted ELSE worked END
    FROM ages WHERE subject_id = ages.id)
  UPDATE requests r SET created_at = created_at - posted, accepted_at = accepted_at - accepted,
    started_at = started_at - worked, completed_at = completed_at - worked,
    closed_at = closed_at - worked, cancelled_at = cancelled_at - worked
  FROM ages WHERE r.id = ages.id`;

/** A badge has the timestamp of the ledger row that was written in the same transaction. */
const BACKDATE_BADGES_SQL = `
  WITH updated_badges AS (
    UPDATE badges b SET earned_at = r.closed_at
    FROM ledger_entries e JOIN requests r ON r.id = e.subject_id
    WHERE b.community_id = $1 AND e.user_id = b.user_id AND e.created_at = b.earned_at
    RETURNING b.user_id, b.code, b.earned_at)
  UPDATE notifications n SET created_at = b.earned_at
  FROM updated_badges b WHERE n.user_id = b.user_id AND n.badge_code = b.code`;

const MARK_OLD_NOTIFICATIONS_READ_SQL = `
  UPDATE notifications SET read_at = created_at
  WHERE community_id = $1 AND created_at < now() - interval '12 hours'`;

const SELECT_DUE_JOBS_SQL = 'SELECT id FROM graphile_worker.jobs WHERE run_at <= now()';

/** Moves requests into the past, with their reviews, messages, notifications and badges. */
export const backdateRequests = async (
  { backdate, community }: SampleCommunity,
  timelines: RequestTimeline[],
): Promise<void> => {
  // The notifications of a new request are written by a job.
  while ((await backdate(SELECT_DUE_JOBS_SQL, [])).length > 0) {
    await setTimeout(JOB_POLL_INTERVAL_MS);
  }
  await backdate(BACKDATE_REQUESTS_SQL, [JSON.stringify(timelines)]);
  await backdate(BACKDATE_BADGES_SQL, [community.id]);
  await backdate(MARK_OLD_NOTIFICATIONS_READ_SQL, [community.id]);
};
