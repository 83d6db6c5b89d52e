import { MAX_PINNED_POSTS } from '@hourkin/domain/posts';
import { IsNull, Not } from 'typeorm';
import { recordAdminAction } from '../communities/adminLog';
import { CommunityEntity } from '../communities/entities';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { PostEntity } from './entities';
import { lockPost, lockUnhiddenPost } from './guards';
import { notifyMentionedMembers, notifyOfPost } from './notifications';

export const hidePost = async (context: MemberContext, postId: string): Promise<void> => {
  const post = await lockPost(context, postId);
  if (post.hidden) return;
  await context.db.update(PostEntity, postId, { hidden: true, pinned_at: null });
  await recordAdminAction(context, 'post_hidden', postId);
  await notifyOfPost(context, postId, 'post_hidden', [post.author_id]);
  await publishChange(context, 'post', postId);
};

export const unhidePost = async (context: MemberContext, postId: string): Promise<void> => {
  const post = await lockPost(context, postId);
  if (!post.hidden) return;
  await context.db.update(PostEntity, postId, { hidden: false });
  await recordAdminAction(context, 'post_unhidden', postId);
  await notifyMentionedMembers(context, { ...post, hidden: false });
  await publishChange(context, 'post', postId);
};

export const pinPost = async (context: MemberContext, postId: string): Promise<void> => {
  const { db, communityId } = context;
  // The community's row lock serializes pins, so that concurrent ones cannot exceed the limit.
  await db.findOne(CommunityEntity, {
    where: { id: communityId },
    lock: { mode: 'for_no_key_update' },
  });
  const post = await lockUnhiddenPost(context, postId);
  if (post.pinned_at) return;

  const pinnedCount = await db.countBy(PostEntity, {
    community_id: communityId,
    pinned_at: Not(IsNull()),
  });
  if (pinnedCount >= MAX_PINNED_POSTS) {
    throw new ApiError(409, 'post_pin_limit', { values: { limit: MAX_PINNED_POSTS } });
  }
  await db.update(PostEntity, postId, { pinned_at: new Date() });
  await recordAdminAction(context, 'post_pinned', postId);
  await publishChange(context, 'post', postId);
};

export const unpinPost = async (context: MemberContext, postId: string): Promise<void> => {
  const post = await lockPost(context, postId);
  if (!post.pinned_at) return;
  await context.db.update(PostEntity, postId, { pinned_at: null });
  await recordAdminAction(context, 'post_unpinned', postId);
  await publishChange(context, 'post', postId);
};
