import type { EntityManager } from 'typeorm';
import { UserEntity, type UserRow } from '../auth/entities';

// Mentions, notifications, the admin log and job payloads store only ids. Rate limits and mailed
// codes store only keyed hashes. None of them holds text to erase.

/** `$1` is the user's id. */
const ERASURE_STATEMENTS = [
  `DELETE FROM notifications WHERE user_id = $1`,
  `DELETE FROM posts WHERE author_id = $1`,
  `DELETE FROM replies WHERE author_id = $1`,
  `DELETE FROM post_thanks WHERE user_id = $1`,
  `DELETE FROM messages WHERE author_id = $1`,
  `DELETE FROM thread_reads WHERE user_id = $1`,
  `DELETE FROM rsvps WHERE user_id = $1`,
  `DELETE FROM user_blocks WHERE $1 IN (blocker_id, blocked_id)`,
  `DELETE FROM reports WHERE reported_id = $1`,
  `DELETE FROM idempotency_keys WHERE user_id = $1`,
  `UPDATE reviews SET comment = NULL WHERE $1 IN (from_id, to_id, entered_by)`,
  `UPDATE reports SET note = NULL WHERE reporter_id = $1`,
  `UPDATE class_offers SET description = '', place = NULL WHERE teacher_id = $1`,
  `UPDATE requests SET description = '', place = NULL, private_details = NULL
   WHERE requester_id = $1`,
];

/** Text by the user that other members' records need. It is redacted, not deleted. */
const RETAINED_TEXTS = [
  { table: 'requests', userColumn: 'requester_id', textColumns: ['title'] },
  { table: 'class_offers', userColumn: 'teacher_id', textColumns: ['title'] },
  { table: 'events', userColumn: 'created_by', textColumns: ['title', 'description', 'location'] },
  { table: 'donations', userColumn: 'recorded_by', textColumns: ['note'] },
  { table: 'ledger_corrections', userColumn: 'admin_id', textColumns: ['note'] },
  { table: 'communities', userColumn: 'created_by', textColumns: ['description'] },
];

/** A PostgreSQL regular expression that matches any of `phrases` as whole words. */
const buildPhrasePattern = (phrases: string[]): string => {
  const escapedPhrases = phrases.map((phrase) => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return `(?<![[:alnum:]])(${escapedPhrases.join('|')})(?![[:alnum:]])`;
};

const redactRetainedTexts = async (db: EntityManager, user: UserRow): Promise<void> => {
  const pattern = buildPhrasePattern([user.email, user.display_name].flatMap((text) => text || []));
  for (const { table, userColumn, textColumns } of RETAINED_TEXTS) {
    const assignments = textColumns.map(
      (column) => `${column} = regexp_replace(${column}, $2, '…', 'g')`,
    );
    await db.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE ${userColumn} = $1`, [
      user.id,
      pattern,
    ]);
  }
};

/** Leaves the users row as an anonymous id, because ledger rows and reviews refer to it. */
export const eraseUserData = async (db: EntityManager, user: UserRow): Promise<void> => {
  for (const statement of ERASURE_STATEMENTS) await db.query(statement, [user.id]);
  await redactRetainedTexts(db, user);
  await db.update(UserEntity, user.id, {
    email: null,
    email_confirmed_at: null,
    password_hash: null,
    display_name: null,
    push_token: null,
    bio: '',
    offered_skills: [],
    muted_notification_kinds: [],
    deleted_at: new Date(),
  });
};
