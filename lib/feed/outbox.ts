import * as v from 'valibot';
import { deleteDraftFiles } from '@/lib/media/draftAttachments';
import { createRandomId } from '@/lib/randomId';
import {
  buildDraftKey,
  readDraft,
  reloadDraft,
  removeDraft,
  writeDraft,
} from '@/lib/stores/drafts';
import { PostDraftSchema, type PostDraft } from './postDraft';

/** A stored format, like PostDraftSchema. Only a `waiting` post is sent automatically. */
const QueuedPostSchema = v.object({
  /** Also the idempotency key of every attempt to publish the post. */
  id: v.string(),
  user_id: v.string(),
  community_id: v.string(),
  queued_at: v.number(),
  draft: PostDraftSchema,
  status: v.picklist(['waiting', 'paused', 'rejected']),
  /** Why the server rejected the post. */
  error_message: v.string(),
  is_edited: v.boolean(),
});
export type QueuedPost = v.InferOutput<typeof QueuedPostSchema>;

const StoredQueuedPostSchema = v.pipe(v.string(), v.parseJson(), QueuedPostSchema);

const buildOutboxKey = (userId: string, postId: string) => buildDraftKey(userId, 'outbox', postId);
const getStorageKey = (post: QueuedPost) => buildOutboxKey(post.user_id, post.id);

export const createQueuedPost = (
  userId: string,
  communityId: string,
  draft: PostDraft,
): QueuedPost => ({
  id: createRandomId(),
  user_id: userId,
  community_id: communityId,
  queued_at: Date.now(),
  draft,
  status: 'waiting',
  error_message: '',
  is_edited: false,
});

/** Selects the JSON text of a user's queued posts from the draft store's state. */
export const selectOutboxEntries = (drafts: Record<string, string | undefined>, userId: string) =>
  Object.entries(drafts)
    .filter(([key]) => key.startsWith(buildOutboxKey(userId, '')))
    .map(([, json]) => json);

/** Returns the valid entries, oldest first. */
export const parseOutboxEntries = (entries: unknown[]): QueuedPost[] =>
  entries
    .map((entry) => v.safeParse(StoredQueuedPostSchema, entry))
    .flatMap((result) => (result.success ? [result.output] : []))
    .sort((first, second) => first.queued_at - second.queued_at);

/** Returns undefined when `post` was meanwhile sent or discarded, in any browser tab. */
export const reloadQueuedPost = async (post: QueuedPost): Promise<QueuedPost | undefined> => {
  await reloadDraft(getStorageKey(post));
  return readDraft(getStorageKey(post), QueuedPostSchema);
};

/** Delivery reads from storage, so after a failed write the copy in memory is reverted too. */
export const saveQueuedPost = async (post: QueuedPost): Promise<void> => {
  try {
    await writeDraft(getStorageKey(post), post);
  } catch (error) {
    await reloadDraft(getStorageKey(post));
    throw error;
  }
};

/** Does nothing when `post` is no longer queued. */
export const updateQueuedPost = async (post: QueuedPost, changes: Partial<QueuedPost>) => {
  const storedPost = await reloadQueuedPost(post);
  if (storedPost) await saveQueuedPost({ ...storedPost, ...changes });
};

/** Keeps the post's files on the device. */
export const dequeuePost = (post: QueuedPost): Promise<void> => removeDraft(getStorageKey(post));

export const deleteQueuedPost = async (post: QueuedPost): Promise<void> => {
  await dequeuePost(post);
  await deleteDraftFiles(post.draft.attachments);
};
