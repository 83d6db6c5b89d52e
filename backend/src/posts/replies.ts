import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Reply } from '@hourkin/domain/api/posts';
import { recordAdminAction } from '../communities/adminLog';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { publishChange } from '../live/messages';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import { PostEntity, ReplyEntity } from './entities';
import { lockPost, lockUnhiddenPost, requireReadablePost } from './guards';
import { notifyUnlessBlocked } from './notifications';

type ReplyViewRow = Omit<Reply, 'author'> & { author: MemberSummaryRow };

const SELECT_REPLIES = `
  SELECT r.id, r.community_id, r.post_id, r.author_id, r.body, r.created_at,
    ${buildMemberSummarySql('r.author_id')} AS author
  FROM replies r`;

const selectReply = defineQuery<ReplyViewRow>(`${SELECT_REPLIES} WHERE r.id = $1`);

const selectReplyPage = defineQuery<ReplyViewRow>(`
  ${SELECT_REPLIES}
  WHERE r.post_id = $1 AND ${buildNotBlockedSql('$2', 'r.author_id')}
    AND (r.created_at, r.id) > ($3, $4)
  ORDER BY r.created_at, r.id LIMIT $5`);

const serializeReply = (context: MemberContext, row: ReplyViewRow): Reply => ({
  ...row,
  author: serializeMember(context, row.author),
});

export const getReply = async (context: MemberContext, replyId: string): Promise<Reply> => {
  const [row] = await selectReply(context.db, [replyId]);
  return serializeReply(context, requireFound(row));
};

export const listReplies = async (
  context: MemberContext,
  postId: string,
  query: PageQuery,
): Promise<Page<Reply>> => {
  requireReadablePost(context, await context.db.findOneBy(PostEntity, { id: postId }));
  const page = await loadPage(query, {
    order: 'timeAscending',
    selectRows: (bounds) => selectReplyPage(context.db, [postId, context.userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeReply(context, row));
};

const publishReplyChange = async (context: MemberContext, postId: string, replyId: string) => {
  await publishChange(context, 'reply', replyId);
  await publishChange(context, 'post', postId);
};

export const createReply = async (
  context: MemberContext,
  postId: string,
  body: string,
): Promise<string> => {
  const post = await lockUnhiddenPost(context, postId);
  const id = randomUUID();
  await context.db.insert(ReplyEntity, {
    id,
    community_id: context.communityId,
    post_id: postId,
    author_id: context.userId,
    body,
  });
  for (const recipientId of new Set([post.author_id, post.celebrated_id])) {
    if (recipientId) await notifyUnlessBlocked(context, postId, 'reply', recipientId);
  }
  await publishReplyChange(context, postId, id);
  return id;
};

export const deleteReply = async (context: MemberContext, replyId: string): Promise<void> => {
  const reply = requireFound(await context.db.findOneBy(ReplyEntity, { id: replyId }));
  await lockPost(context, reply.post_id);
  const isAuthor = reply.author_id === context.userId;
  if (!isAuthor && context.role !== 'admin') throw new ApiError(403, 'post_author_required');

  const { affected } = await context.db.delete(ReplyEntity, replyId);
  if (affected === 0) return;
  if (!isAuthor) await recordAdminAction(context, 'reply_deleted', reply.post_id);
  await publishReplyChange(context, reply.post_id, replyId);
};
