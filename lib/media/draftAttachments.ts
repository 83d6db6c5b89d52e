import type { Attachment, AttachmentInput } from '@hourkin/domain/api/media';
import { FileDetailsSchema, UNATTACHED_UPLOAD_LIFETIME_DAYS } from '@hourkin/domain/media';
import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { deleteLocalFile } from '@/lib/device/localFiles';
import { LocalFileSchema } from './localFile';
import { uploadLocalFile, type UploadOptions } from './upload';

/** An older upload is repeated, because the server's sweep may delete it before it is attached. */
const UPLOAD_MAX_AGE_MS = (UNATTACHED_UPLOAD_LIFETIME_DAYS - 1) * millisecondsInDay;

/** An attachment of a draft or a queued post. It is plain JSON and survives a restart. */
export const DraftAttachmentSchema = v.variant('source', [
  v.object({
    source: v.literal('device'),
    ...LocalFileSchema.entries,
    description: v.string(),
    upload: v.nullable(v.object({ storage_key: v.string(), uploaded_at: v.number() })),
  }),
  v.object({
    source: v.literal('post'),
    id: v.string(),
    ...FileDetailsSchema.entries,
    description: v.string(),
    storage_key: v.string(),
    feed_url: v.nullable(v.string()),
  }),
]);
export type DraftAttachment = v.InferOutput<typeof DraftAttachmentSchema>;

/** Converts a published post's attachment for editing. */
export const createDraftAttachment = (attachment: Attachment): DraftAttachment =>
  v.parse(DraftAttachmentSchema, {
    ...attachment,
    source: 'post',
    description: attachment.description ?? '',
  });

/** Returns null while the attachment has to be uploaded. */
export const findStorageKey = (attachment: DraftAttachment): string | null => {
  if (attachment.source === 'post') return attachment.storage_key;
  const { upload } = attachment;
  return upload && Date.now() - upload.uploaded_at < UPLOAD_MAX_AGE_MS ? upload.storage_key : null;
};

/** Uploads the file unless the server has it. Store the result, so that a retry skips it. */
export const uploadDraftAttachment = async (
  attachment: DraftAttachment,
  options?: UploadOptions,
): Promise<DraftAttachment> => {
  if (attachment.source === 'post' || findStorageKey(attachment)) return attachment;
  const { storage_key } = await uploadLocalFile(attachment, options);
  return { ...attachment, upload: { storage_key, uploaded_at: Date.now() } };
};

/** The `attachments` field of a post's request body. Every attachment must be uploaded. */
export const buildAttachmentInputs = (attachments: readonly DraftAttachment[]): AttachmentInput[] =>
  attachments.map((attachment) => {
    const upload = attachment.source === 'post' ? attachment : attachment.upload;
    if (!upload) throw new Error(`Attachment ${attachment.id} has not been uploaded`);
    return { storage_key: upload.storage_key, description: attachment.description };
  });

/** Deletes the device's copies, after their post is published or discarded. */
export const deleteDraftFiles = async (attachments: readonly DraftAttachment[]): Promise<void> => {
  const localFiles = attachments.filter((attachment) => attachment.source === 'device');
  await Promise.all(localFiles.map(deleteLocalFile));
};
