import type { MemberContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { PostEntity, type PostRow } from './entities';

/** For everyone but its author and the admins, a hidden post does not exist. */
export const requireReadablePost = <Row extends Pick<PostRow, 'hidden' | 'author_id'>>(
  { userId, role }: MemberContext,
  post: Row | null | undefined,
): Row => {
  const isConcealed = post?.hidden && post.author_id !== userId && role !== 'admin';
  return requireFound(isConcealed ? null : post);
};

export const lockPost = async (context: MemberContext, postId: string): Promise<PostRow> => {
  const post = await context.db.findOne(PostEntity, {
    where: { id: postId },
    lock: { mode: 'for_no_key_update' },
  });
  return requireReadablePost(context, post);
};

export const lockOwnPost = async (context: MemberContext, postId: string): Promise<PostRow> => {
  const post = await lockPost(context, postId);
  if (post.author_id !== context.userId) throw new ApiError(403, 'post_author_required');
  return post;
};

export const lockUnhiddenPost = async (
  context: MemberContext,
  postId: string,
): Promise<PostRow> => {
  const post = await lockPost(context, postId);
  if (post.hidden) throw new ApiError(409, 'post_hidden');
  return post;
};
