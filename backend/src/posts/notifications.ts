import type { NotificationKind } from '@hourkin/domain/notifications';
import type { MemberContext } from '../context';
import { hasBlocked } from '../moderation/blockChecks';
import { notifyMembers } from '../notifications/delivery';
import { PostEntity, type PostRow } from './entities';

export const notifyOfPost = (
  context: MemberContext,
  postId: string,
  kind: NotificationKind,
  recipientIds: readonly string[],
): Promise<void> =>
  notifyMembers(context, recipientIds, {
    kind,
    actorId: context.userId,
    subjectType: 'post',
    subjectId: postId,
  });

export const notifyUnlessBlocked = async (
  context: MemberContext,
  postId: string,
  kind: NotificationKind,
  recipientId: string,
): Promise<void> => {
  if (await hasBlocked(context.db, recipientId, context.userId)) return;
  await notifyOfPost(context, postId, kind, [recipientId]);
};

/** Notifies each mentioned member once in the post's lifetime, and only while it is not hidden. */
export const notifyMentionedMembers = async (
  context: MemberContext,
  post: Pick<PostRow, 'id' | 'author_id' | 'hidden' | 'mention_ids' | 'notified_ids'>,
): Promise<void> => {
  const mentionedIds = new Set(post.mention_ids);
  const recipientIds = [...mentionedIds].filter((id) => !post.notified_ids.includes(id));
  if (post.hidden || recipientIds.length === 0) return;

  await context.db.update(PostEntity, post.id, {
    notified_ids: [...post.notified_ids, ...recipientIds],
  });
  await notifyOfPost({ ...context, userId: post.author_id }, post.id, 'post_mention', recipientIds);
};
