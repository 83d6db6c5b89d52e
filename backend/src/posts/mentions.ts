import {
  getMentionEnd,
  locateMentions,
  type MentionTarget,
  type MentionText,
} from '@hourkin/domain/mentions';
import type { MemberContext, RequestContext } from '../context';
import { defineQuery } from '../db/query';
import { getTranslator } from '../i18n';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import type { PostRow } from './entities';

/** Unicode's object replacement character. A stored body has one for each of `mention_ids`. */
const MENTION_PLACEHOLDER = '\uFFFC';

export interface PostTextRow {
  body: string;
  /** A deleted account has no name. */
  mentions: { user_id: string; display_name: string | null }[] | null;
}

/** A SQL expression for the `mentions` of the posts row `alias`. */
export const buildMentionsSql = (alias: string): string => `
  CASE WHEN ${alias}.mention_ids <> '{}' THEN (
    SELECT json_agg(json_build_object(
      'user_id', mention.user_id,
      'display_name', (SELECT display_name FROM users WHERE id = mention.user_id)
    ) ORDER BY mention.ordinality)
    FROM unnest(${alias}.mention_ids) WITH ORDINALITY mention (user_id)
  ) END`;

/** A SQL expression for the plain text of the posts row `alias`, for titles and exports. */
export const buildPostTextSql = (alias: string): string => `(
  SELECT coalesce(string_agg(
    concat(segment.text, (SELECT concat('@', display_name) FROM users WHERE id = segment.user_id)),
    '' ORDER BY segment.ordinality), '')
  FROM unnest(string_to_array(${alias}.body, '${MENTION_PLACEHOLDER}'), ${alias}.mention_ids)
    WITH ORDINALITY segment (text, user_id))`;

/** Fills the members' current names into a stored body. */
export const renderPostText = ({ language }: RequestContext, row: PostTextRow): MentionText => {
  const text: MentionText = { body: '', mentions: [] };
  for (const [index, segment] of row.body.split(MENTION_PLACEHOLDER).entries()) {
    text.body += segment;
    const mention = row.mentions?.[index];
    if (!mention) continue;
    const name = mention.display_name ?? getTranslator(language)('communities.formerMember');
    text.mentions.push({ user_id: mention.user_id, display_name: name, offset: text.body.length });
    text.body += `@${name}`;
  }
  return text;
};

const selectMentionableIds = defineQuery<{ user_id: string }>(`
  SELECT m.user_id FROM memberships m
  WHERE m.community_id = $1 AND m.user_id = ANY($3) AND ${buildNotBlockedSql('m.user_id', '$2')}`);

/**
 * Replaces each mention in `text` with a placeholder. A new mention of a non-member, or of a member
 * who has blocked the author, stays plain text: an error would reveal the block.
 */
export const buildStoredText = async (
  { db, communityId, userId }: MemberContext,
  text: string,
  targets: MentionTarget[],
  existingIds: string[] = [],
): Promise<Pick<PostRow, 'body' | 'mention_ids'>> => {
  const body = text.replaceAll(MENTION_PLACEHOLDER, '');
  if (targets.length === 0) return { body, mention_ids: [] };

  const targetIds = targets.map((target) => target.user_id);
  const rows = await selectMentionableIds(db, [communityId, userId, targetIds]);
  const allowedIds = new Set([...rows.map((row) => row.user_id), ...existingIds]);
  const mentions = locateMentions(body, targets).filter(({ user_id }) => allowedIds.has(user_id));
  const segmentStarts = [0, ...mentions.map(getMentionEnd)];
  const segments = segmentStarts.map((start, index) => body.slice(start, mentions[index]?.offset));
  return {
    body: segments.join(MENTION_PLACEHOLDER),
    mention_ids: mentions.map((mention) => mention.user_id),
  };
};
