import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Post, postRoutes } from '@hourkin/domain/api/posts';
import type { RouteQuery } from '@hourkin/domain/api/route';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { serializeMember, type MemberSummaryRow } from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import {
  buildEmbeddedEventSql,
  serializeEmbeddedEvent,
  type EventViewRow,
} from '../events/queries';
import {
  buildAttachmentsSql,
  serializeAttachments,
  type AttachmentViewRow,
} from '../media/attachments';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import { buildAchievementSql, serializeAchievement, type AchievementViewRow } from './achievements';
import { requireReadablePost } from './guards';
import { buildMentionsSql, renderPostText, type PostTextRow } from './mentions';

type EmbeddedField = 'author' | 'mentions' | 'attachments' | 'event' | 'achievement';

interface PostViewRow
  extends Omit<Post, EmbeddedField | 'community_id'>, Omit<MemberSummaryRow, 'id'>, PostTextRow {
  attachments: AttachmentViewRow[] | null;
  achievement: AchievementViewRow | null;
  event: EventViewRow | null;
}

/** Counts what `listReplies` lists. The stored count serves a caller who has blocked nobody. */
const REPLY_COUNT_SQL = `
  CASE WHEN p.reply_count > 0 AND EXISTS (SELECT FROM user_blocks WHERE blocker_id = $1)
    THEN (SELECT count(*) FROM replies reply
      WHERE reply.post_id = p.id AND ${buildNotBlockedSql('$1', 'reply.author_id')})
    ELSE p.reply_count END`;

/** `$1` is the caller's id. A CASE on a stored counter skips the subquery for most rows. */
const buildPostsSql = (sourceSql: string): string => `
  SELECT p.id, p.author_id, author.display_name, author.avatar_key, p.type, p.body,
    p.committee_id, p.event_id, p.hidden, p.pinned_at IS NOT NULL AS is_pinned,
    ${REPLY_COUNT_SQL} AS reply_count, p.thanks_count, p.created_at, p.edited_at,
    ${buildMentionsSql('p')} AS mentions,
    ${buildAchievementSql('p')} AS achievement,
    CASE WHEN p.attachment_count > 0 THEN ${buildAttachmentsSql('p')} END AS attachments,
    CASE WHEN p.event_id IS NOT NULL THEN ${buildEmbeddedEventSql('p.event_id', '$1')} END AS event,
    CASE WHEN p.committee_id IS NOT NULL
      THEN (SELECT name FROM committees WHERE id = p.committee_id) END AS committee_name,
    CASE WHEN p.thanks_count > 0
      THEN (SELECT true FROM post_thanks WHERE post_id = p.id AND user_id = $1)
      END IS TRUE AS has_thanked
  FROM ${sourceSql} p JOIN users author ON author.id = p.author_id`;

const selectPost = defineQuery<PostViewRow>(`${buildPostsSql('posts')} WHERE p.id = $2`);

/**
 * The constant inner LIMIT tells the planner that few rows are joined. With only `LIMIT $5`,
 * PostgreSQL expects a tenth of the table.
 */
const definePostList = (conditionSql: string) => {
  const selectRows = defineQuery<PostViewRow>(`
    ${buildPostsSql(`(
      SELECT * FROM posts
      WHERE community_id = $2 AND ${conditionSql} AND (created_at, id) < ($3, $4)
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_MAX_LIMIT + 1})`)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT $5`);

  /** `filterValues` are the parameters of `conditionSql`, from `$6`. */
  return async (
    context: MemberContext,
    query: PageQuery,
    filterValues: unknown[] = [],
  ): Promise<Page<Post>> => {
    const { db, userId, communityId } = context;
    const page = await loadPage(query, {
      order: 'timeDescending',
      selectRows: (bounds) => selectRows(db, [userId, communityId, ...bounds, ...filterValues]),
      getSortValue: (row) => row.created_at,
    });
    return mapPage(page, (row) => serializePost(context, row));
  };
};

const serializePost = (context: MemberContext, row: PostViewRow): Post => {
  const { author_id, display_name, avatar_key } = row;
  const { body, mentions } = renderPostText(context, row);
  return {
    id: row.id,
    community_id: context.communityId,
    author_id,
    author: serializeMember(context, { id: author_id, display_name, avatar_key }),
    type: row.type,
    body,
    mentions,
    attachments: serializeAttachments(context, row.attachments ?? [], row.hidden),
    committee_id: row.committee_id,
    committee_name: row.committee_name,
    event_id: row.event_id,
    event: row.event && serializeEmbeddedEvent(context, row.event),
    achievement: row.achievement && serializeAchievement(context, row.achievement),
    hidden: row.hidden,
    is_pinned: row.is_pinned,
    reply_count: row.reply_count,
    thanks_count: row.thanks_count,
    has_thanked: row.has_thanked,
    created_at: row.created_at,
    edited_at: row.edited_at,
  };
};

export const getPost = async (context: MemberContext, postId: string): Promise<Post> => {
  const [row] = await selectPost(context.db, [context.userId, postId]);
  return serializePost(context, requireReadablePost(context, row));
};

const IS_NOT_BLOCKED = buildNotBlockedSql('$1', 'author_id');
const IS_IN_FEED = `NOT hidden AND ${IS_NOT_BLOCKED}`;

// Each filter has its own statement, so that its generic plan uses the matching index.
const listAllPosts = definePostList(IS_IN_FEED);
const listPostsByType = definePostList(`${IS_IN_FEED} AND type = $6`);
const listPostsByCommittee = definePostList(
  `${IS_IN_FEED} AND committee_id = $6 AND (type = $7) IS NOT FALSE`,
);

export const listPinnedPosts = definePostList(`pinned_at IS NOT NULL AND ${IS_NOT_BLOCKED}`);
export const listHiddenPosts = definePostList('hidden');

export const listPosts = (
  context: MemberContext,
  query: RouteQuery<typeof postRoutes.listPosts>,
): Promise<Page<Post>> => {
  const { committee_id, type } = query;
  if (committee_id) return listPostsByCommittee(context, query, [committee_id, type]);
  return type ? listPostsByType(context, query, [type]) : listAllPosts(context, query);
};
