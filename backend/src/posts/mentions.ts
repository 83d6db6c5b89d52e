import {
  locateMentions,
  replaceMentionNames,
  type MentionTarget,
  type MentionText,
} from '@hourkin/domain/mentions';
import type { MemberContext, RequestContext } from '../context';
import { defineQuery } from '../db/query';
import { getTranslator } from '../i18n';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import type { PostRow } from './entities';

type StoredText = Pick<PostRow, 'body' | 'mentions'>;

export interface PostTextRow extends StoredText {
  /** Parallel to `mentions`. A deleted account has no name. */
  mention_names: (string | null)[] | null;
}

/** A SQL expression for the `mention_names` of the posts row `alias`. */
export const buildMentionNamesSql = (alias: string): string => `
  CASE WHEN ${alias}.mentions <> '[]' THEN (
    SELECT json_agg(
      (SELECT display_name FROM users WHERE id = (mention.value ->> 'user_id')::uuid)
      ORDER BY mention.ordinality)
    FROM jsonb_array_elements(${alias}.mentions) WITH ORDINALITY mention
  ) END`;

/** Fills the members' current names into a stored body. */
export const renderPostText = ({ language }: RequestContext, row: PostTextRow): MentionText =>
  replaceMentionNames(
    { body: row.body, mentions: row.mentions.map((mention) => ({ ...mention, display_name: '' })) },
    (index) => row.mention_names?.[index] ?? getTranslator(language)('communities.formerMember'),
  );

const selectMentionableIds = defineQuery<{ user_id: string }>(`
  SELECT m.user_id FROM memberships m
  WHERE m.community_id = $1 AND m.user_id = ANY($3) AND ${buildNotBlockedSql('m.user_id', '$2')}`);

/**
 * Removes the mentioned names from `body`. A new mention of a stranger, or of a member who has
 * blocked the author, stays plain text: an error would reveal the block.
 */
export const buildStoredText = async (
  { db, communityId, userId }: MemberContext,
  body: string,
  targets: MentionTarget[],
  existingMentions: PostRow['mentions'] = [],
): Promise<StoredText> => {
  if (targets.length === 0) return { body, mentions: [] };

  const targetIds = targets.map((target) => target.user_id);
  const rows = await selectMentionableIds(db, [communityId, userId, targetIds]);
  const allowedIds = new Set([...rows, ...existingMentions].map((row) => row.user_id));
  const mentions = locateMentions(body, targets).filter(({ user_id }) => allowedIds.has(user_id));
  const stored = replaceMentionNames({ body, mentions }, () => '');
  return {
    body: stored.body,
    mentions: stored.mentions.map(({ user_id, offset }) => ({ user_id, offset })),
  };
};
