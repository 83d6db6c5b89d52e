import { defineQuery } from '../db/query';
import { buildPostTextSql } from '../posts/mentions';

/**
 * The lists of a data export, by key. `$1` is the user's id. They omit what the app withholds from
 * the user: others' private details and messages, unpublished reviews, and who reported or
 * blocked them.
 */
export const EXPORT_QUERIES = {
  memberships: defineQuery(`
    SELECT m.community_id, c.name AS community_name, m.role, c.owner_id = $1 AS is_owner, m.status,
      m.has_left, m.joined_at,
      (SELECT coalesce(sum(minutes), 0) FROM ledger_entries
        WHERE community_id = m.community_id AND user_id = $1) AS balance_minutes
    FROM memberships m JOIN communities c ON c.id = m.community_id
    WHERE m.user_id = $1 ORDER BY m.joined_at`),
  ledger_entries: defineQuery(`
    SELECT e.id, community_id, minutes, reason, ref_id, subject_type, subject_id, counterparty_id,
      skill, clock_minutes, worked_on, c.note AS correction_note, e.created_at
    FROM memberships JOIN ledger_entries e USING (community_id, user_id)
    LEFT JOIN ledger_corrections c ON c.id = e.ref_id
    WHERE user_id = $1 ORDER BY e.created_at`),
  badges: defineQuery(`
    SELECT community_id, code, earned_at FROM badges WHERE user_id = $1 ORDER BY earned_at`),
  requests: defineQuery(`
    SELECT id, community_id, requester_id, volunteer_id, addressee_id, title, description,
      category, est_minutes, actual_minutes, due_on, due_at, place, status, worked_on, created_at,
      accepted_at, started_at, completed_at, closed_at, cancelled_at,
      CASE WHEN requester_id = $1 THEN private_details END AS private_details
    FROM requests WHERE requester_id = $1 OR volunteer_id = $1 ORDER BY created_at`),
  reviews: defineQuery(`
    SELECT id, community_id, subject_type, subject_id, from_id, to_id, stars, comment,
      confirmed_minutes, entered_by, created_at
    FROM reviews WHERE from_id = $1 OR (to_id = $1 AND is_published) ORDER BY created_at`),
  messages: defineQuery(`
    SELECT id, community_id, thread_id, body, created_at FROM messages
    WHERE author_id = $1 ORDER BY created_at`),
  thread_reads: defineQuery(`SELECT thread_id, read_until FROM thread_reads WHERE user_id = $1`),
  class_offers: defineQuery(`
    SELECT id, community_id, title, description, skill, seats, minutes, starts_at, place, status,
      created_at
    FROM class_offers WHERE teacher_id = $1 ORDER BY created_at`),
  class_seats: defineQuery(`
    SELECT s.offer_id, o.title, o.starts_at, s.attended, s.joined_at
    FROM class_seats s JOIN class_offers o ON o.id = s.offer_id
    WHERE s.member_id = $1 ORDER BY s.joined_at`),
  posts: defineQuery(`
    SELECT id, community_id, type, ${buildPostTextSql('p')} AS body, committee_id, event_id,
      celebrated_id, badge_code, request_id, hidden, created_at, edited_at
    FROM posts p WHERE author_id = $1 ORDER BY created_at`),
  replies: defineQuery(`
    SELECT id, community_id, post_id, body, created_at FROM replies
    WHERE author_id = $1 ORDER BY created_at`),
  post_thanks: defineQuery(`SELECT post_id FROM post_thanks WHERE user_id = $1`),
  events: defineQuery(`
    SELECT id, community_id, committee_id, type, status, title, description, starts_at, ends_at,
      location, goal_amount::float8, donation_url, decline_note, created_at
    FROM events WHERE created_by = $1 ORDER BY created_at`),
  rsvps: defineQuery(`
    SELECT r.event_id, e.title, r.answer, r.answered_at
    FROM rsvps r JOIN events e ON e.id = r.event_id WHERE r.user_id = $1 ORDER BY r.answered_at`),
  committee_members: defineQuery(`
    SELECT m.committee_id, c.community_id, c.name, c.chair_id IS NOT DISTINCT FROM $1 AS is_chair
    FROM committee_members m JOIN committees c ON c.id = m.committee_id WHERE m.user_id = $1`),
  donations: defineQuery(`
    SELECT id, event_id, amount::float8, note, created_at FROM donations
    WHERE recorded_by = $1 ORDER BY created_at`),
  notifications: defineQuery(`
    SELECT community_id, kind, subject_type, subject_id, minutes, badge_code, created_at, read_at
    FROM notifications WHERE user_id = $1 ORDER BY created_at`),
  muted_notifications: defineQuery(`
    SELECT unnest(muted_notification_kinds) AS kind FROM users WHERE id = $1`),
  user_blocks: defineQuery(`
    SELECT blocked_id, created_at FROM user_blocks WHERE blocker_id = $1 ORDER BY created_at`),
  reports: defineQuery(`
    SELECT community_id, subject_type, subject_id, reason, note, created_at FROM reports
    WHERE reporter_id = $1 ORDER BY created_at`),
  admin_log_entries: defineQuery(`
    SELECT community_id, action, subject_id, created_at FROM admin_log_entries
    WHERE actor_id = $1 ORDER BY created_at`),
  ledger_corrections: defineQuery(`SELECT id, note FROM ledger_corrections WHERE admin_id = $1`),
  sessions: defineQuery(`
    SELECT user_agent, created_at, last_used_at FROM sessions WHERE user_id = $1 ORDER BY created_at`),
};
