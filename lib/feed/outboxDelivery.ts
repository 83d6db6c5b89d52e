import { postRoutes } from '@hourkin/domain/api/posts';
import { create } from 'zustand';
import { sendCommand } from '@/lib/api/commands';
import {
  ApiError,
  getErrorMessage,
  hasStatus,
  isClientError,
  isOfflineError,
} from '@/lib/api/errors';
import { uploadDraftAttachment } from '@/lib/media/draftAttachments';
import { useDraftStore } from '@/lib/stores/drafts';
import { useSessionStore } from '@/lib/stores/session';
import {
  deleteQueuedPost,
  dequeuePost,
  parseOutboxEntries,
  reloadQueuedPost,
  saveQueuedPost,
  selectOutboxEntries,
  updateQueuedPost,
  type QueuedPost,
} from './outbox';
import { buildPostContent } from './postDraft';

interface DeliveryState {
  sendingPostId: string | null;
  /** Incremented each time the composer submits a post. */
  submissionCount: number;
}

export const useDeliveryStore = create<DeliveryState>(() => ({
  sendingPostId: null,
  submissionCount: 0,
}));

const isRejection = (error: unknown): boolean =>
  isClientError(error) && ![401, 408, 429].some((status) => hasStatus(error, status));

/** Returns undefined unless `post` still waits and `token` is still the current session's. */
const reloadSendablePost = async (post: QueuedPost, token: string | null) => {
  const storedPost = await reloadQueuedPost(post);
  const isSameSession = token === useSessionStore.getState().token;
  return isSameSession && storedPost?.status === 'waiting' ? storedPost : undefined;
};

/** Stores each upload's result, so that the next attempt does not repeat it. */
const uploadQueuedFiles = async (post: QueuedPost): Promise<void> => {
  const attachments = [...post.draft.attachments];
  for (const [index, attachment] of attachments.entries()) {
    attachments[index] = await uploadDraftAttachment(attachment);
    await updateQueuedPost(post, { draft: { ...post.draft, attachments } });
  }
};

const publishQueuedPost = async (post: QueuedPost): Promise<void> => {
  const content = buildPostContent(post.draft);
  const input = { params: { id: post.community_id }, body: { ...post.draft.subject, ...content } };
  const { id } = await sendCommand(postRoutes.createPost, input, post.id);
  // If an attempt before the edit lost only its response, the server replayed the older content.
  if (post.is_edited) await sendCommand(postRoutes.updatePost, { params: { id }, body: content });
  await deleteQueuedPost(post);
};

const sendWaitingPosts = async (userId: string, token: string | null): Promise<void> => {
  for (const entry of parseOutboxEntries(selectOutboxEntries(useDraftStore.getState(), userId))) {
    try {
      const post = await reloadSendablePost(entry, token);
      if (!post) continue;
      useDeliveryStore.setState({ sendingPostId: post.id });
      await uploadQueuedFiles(post);
      const uploadedPost = await reloadSendablePost(post, token);
      if (uploadedPost) await publishQueuedPost(uploadedPost);
    } catch (error) {
      if (isOfflineError(error)) return;
      if (!isRejection(error)) continue;
      await updateQueuedPost(entry, { status: 'rejected', error_message: getErrorMessage(error) });
    } finally {
      useDeliveryStore.setState({ sendingPostId: null });
    }
  }
};

let lastDelivery: Promise<unknown> = Promise.resolve();

/** Sends the signed-in user's waiting posts, oldest first. Calls run one after another. */
export const deliverOutbox = (userId: string): Promise<void> => {
  const { token } = useSessionStore.getState();
  const delivery = lastDelivery.then(() => sendWaitingPosts(userId, token));
  lastDelivery = Promise.allSettled([delivery]);
  return delivery;
};

/**
 * Queues `post` before its first attempt, so that a crash can neither lose nor repeat it.
 * When the server rejects it, removes it from the queue and throws an ApiError.
 */
export const submitPost = async (post: QueuedPost): Promise<'published' | 'queued'> => {
  await saveQueuedPost({ ...post, status: 'waiting' });
  await deliverOutbox(post.user_id);

  const unsentPost = await reloadQueuedPost(post);
  if (unsentPost?.status === 'rejected') {
    await dequeuePost(post);
    throw new ApiError(400, 'post_rejected', unsentPost.error_message);
  }
  useDeliveryStore.setState((state) => ({ submissionCount: state.submissionCount + 1 }));
  return unsentPost ? 'queued' : 'published';
};
