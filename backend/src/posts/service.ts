import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { postRoutes } from '@hourkin/domain/api/posts';
import type { RouteBody } from '@hourkin/domain/api/route';
import { acceptsRsvps, isPublicStatus } from '@hourkin/domain/events';
import { getPostType, isPostEmpty, type PostType } from '@hourkin/domain/posts';
import { CommitteeEntity } from '../committees/entities';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { findEvent } from '../events/queries';
import { publishChange } from '../live/messages';
import { setPostAttachments } from '../media/attachments';
import { deletePostAttachments } from '../media/deletion';
import { resolveAchievementClaim } from './achievements';
import { PostEntity } from './entities';
import { lockOwnPost } from './guards';
import { buildStoredText } from './mentions';
import { notifyMentionedMembers, notifyUnlessBlocked } from './notifications';
import { getPost } from './queries';

const requireContent = (type: PostType, body: string, attachmentCount: number): void => {
  if (isPostEmpty(type, body, attachmentCount)) {
    throw new ApiError(400, 'post_empty', { field: 'body' });
  }
};

const requireUpcomingEvent = async (context: MemberContext, eventId: string): Promise<void> => {
  const event = await findEvent(context, eventId);
  if (!event || !isPublicStatus(event.status)) throw new ApiError(404, 'post_event_not_found');
  if (!acceptsRsvps(event)) throw new ApiError(409, 'post_event_not_upcoming');
};

/** The lock keeps the committee from being deleted before the post refers to it. */
const lockNamedCommittee = async (context: MemberContext, committeeId: string): Promise<void> => {
  const committee = await context.db.findOne(CommitteeEntity, {
    where: { id: committeeId, community_id: context.communityId },
    lock: { mode: 'for_key_share' },
  });
  if (!committee) throw new ApiError(404, 'post_committee_not_found', { field: 'committee_id' });
};

export const createPost = async (
  context: MemberContext,
  input: RouteBody<typeof postRoutes.createPost>,
): Promise<string> => {
  const type = getPostType(input);
  requireContent(type, input.body, input.attachments.length);
  if (input.committee_id) await lockNamedCommittee(context, input.committee_id);
  if (input.event_id) await requireUpcomingEvent(context, input.event_id);
  const achievement = await resolveAchievementClaim(context, input);
  const celebratedId = achievement?.celebrated_id;

  const post = {
    id: randomUUID(),
    community_id: context.communityId,
    author_id: context.userId,
    type,
    committee_id: input.committee_id,
    event_id: input.event_id ?? null,
    hidden: false,
    notified_ids: celebratedId ? [celebratedId] : [],
    ...achievement,
    ...(await buildStoredText(context, input.body, input.mentions)),
  };
  await context.db.insert(PostEntity, post);
  await setPostAttachments(context, post.id, input.attachments);

  if (celebratedId) await notifyUnlessBlocked(context, post.id, 'celebrated', celebratedId);
  await notifyMentionedMembers(context, post);
  await publishChange(context, 'post', post.id);
  return post.id;
};

export const updatePost = async (
  context: MemberContext,
  postId: string,
  changes: RouteBody<typeof postRoutes.updatePost>,
): Promise<void> => {
  // Deleting a committee locks it before its posts, so the same order applies here.
  if (changes.committee_id) await lockNamedCommittee(context, changes.committee_id);
  const row = await lockOwnPost(context, postId);
  const current = await getPost(context, postId);
  const {
    body = current.body,
    mentions = current.mentions,
    attachments = current.attachments,
    committee_id = current.committee_id,
  } = changes;
  requireContent(row.type, body, attachments.length);

  const columns = {
    committee_id,
    ...(await buildStoredText(context, body, mentions, row.mention_ids)),
  };
  const editedRow = { ...row, ...columns };
  const haveFilesChanged = await setPostAttachments(context, postId, attachments);
  if (!haveFilesChanged && isDeepStrictEqual(editedRow, row)) return;

  await context.db.update(PostEntity, postId, { ...columns, edited_at: new Date() });
  await notifyMentionedMembers(context, editedRow);
  await publishChange(context, 'post', postId);
};

export const deletePost = async (context: MemberContext, postId: string): Promise<void> => {
  await lockOwnPost(context, postId);
  await deletePostAttachments(context, postId);
  await context.db.delete(PostEntity, postId);
  await publishChange(context, 'post', postId);
};
