import { PostSubjectSchema, type Post } from '@hourkin/domain/api/posts';
import * as v from 'valibot';
import {
  buildAttachmentInputs,
  createDraftAttachment,
  DraftAttachmentSchema,
} from '@/lib/media/draftAttachments';

/** A stored format of `STORAGE_KEYS.draftPrefix`'s version: a new field needs a default. */
export const PostDraftSchema = v.object({
  body: v.string(),
  mentions: v.array(v.object({ user_id: v.string(), display_name: v.string() })),
  committee_id: v.nullable(v.string()),
  subject: PostSubjectSchema,
  attachments: v.array(DraftAttachmentSchema),
});
export type PostDraft = v.InferOutput<typeof PostDraftSchema>;

export const isDraftBlank = ({ body, attachments }: PostDraft): boolean =>
  body.trim() === '' && attachments.length === 0;

/** The subject is empty, because that of a published post cannot change. */
export const createDraftFromPost = (post: Post): PostDraft => ({
  body: post.body,
  mentions: post.mentions,
  committee_id: post.committee_id,
  subject: {},
  attachments: post.attachments.map(createDraftAttachment),
});

/** The fields that creating and editing a post share. Every attachment must be uploaded. */
export const buildPostContent = ({ body, mentions, committee_id, attachments }: PostDraft) => ({
  body,
  mentions,
  committee_id,
  attachments: buildAttachmentInputs(attachments),
});
