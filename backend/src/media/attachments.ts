import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { FileVariant, Attachment, AttachmentInput } from '@hourkin/domain/api/media';
import { ATTACHMENT_LIMITS, countFiles, FileKindSchema } from '@hourkin/domain/media';
import { In, type EntityManager } from 'typeorm';
import type { UserContext } from '../context';
import { ApiError } from '../errors';
import { AttachmentEntity } from '../posts/entities';
import { deleteUpload } from './deletion';
import { UploadEntity } from './entities';
import { signFileUrl } from './fileUrls';
import { claimUploads } from './uploads';

const checkAttachmentLimits = async (db: EntityManager, storageKeys: string[]): Promise<void> => {
  const uploads = await db.findBy(UploadEntity, { storage_key: In(storageKeys) });
  for (const kind of FileKindSchema.options) {
    const limit = ATTACHMENT_LIMITS[kind];
    if (countFiles(uploads, kind) > limit) {
      throw new ApiError(400, `upload_${kind}_limit`, { field: 'attachments', values: { limit } });
    }
  }
};

/**
 * Makes `inputs` the post's attachments: claims the new uploads and deletes the omitted ones.
 * The caller holds the post's row lock. Returns whether anything changed.
 */
export const setPostAttachments = async (
  context: UserContext,
  postId: string,
  inputs: readonly AttachmentInput[],
): Promise<boolean> => {
  const { db } = context;
  const oldRows = await db.find(AttachmentEntity, {
    where: { post_id: postId },
    order: { sort_index: 'ASC' },
  });
  const oldRowsByKey = new Map(oldRows.map((row) => [row.storage_key, row]));
  const newRows = inputs.map(({ storage_key, description }, index) => {
    const oldRow = oldRowsByKey.get(storage_key);
    return {
      id: oldRow?.id ?? randomUUID(),
      post_id: postId,
      storage_key,
      sort_index: index,
      description: description === undefined ? (oldRow?.description ?? null) : description,
    };
  });
  if (isDeepStrictEqual(newRows, oldRows)) return false;

  const storageKeys = inputs.map((input) => input.storage_key);
  const addedKeys = storageKeys.filter((key) => !oldRowsByKey.has(key));
  await claimUploads(context, addedKeys, 'attachments');
  await checkAttachmentLimits(db, storageKeys);

  for (const key of oldRowsByKey.keys()) {
    if (!storageKeys.includes(key)) await deleteUpload(db, key);
  }
  await db.save(AttachmentEntity, newRows);
  return true;
};

export type AttachmentViewRow = Omit<Attachment, 'url' | 'feed_url'>;

/** A SQL expression that selects the AttachmentViewRow[] of the `posts` row aliased `postAlias`. */
export const buildAttachmentsSql = (postAlias: string): string => `(
  SELECT coalesce(json_agg(json_build_object(
    'id', attachment.id, 'post_id', attachment.post_id, 'storage_key', upload.storage_key,
    'kind', upload.kind, 'file_name', upload.file_name, 'bytes', upload.bytes,
    'mime', upload.mime, 'width', upload.width, 'height', upload.height,
    'placeholder', upload.placeholder, 'description', attachment.description
  ) ORDER BY attachment.sort_index), '[]')
  FROM attachments attachment JOIN uploads upload ON upload.storage_key = attachment.storage_key
  WHERE attachment.post_id = ${postAlias}.id)`;

/** Signs the links for the caller. They stop working when the caller loses access to the post. */
export const serializeAttachments = (
  { settings, userId }: UserContext,
  rows: AttachmentViewRow[],
  isHidden: boolean,
): Attachment[] =>
  rows.map((row) => {
    const signVariantUrl = (variant: FileVariant) =>
      signFileUrl(settings, { storageKey: row.storage_key, variant, viewerId: userId, isHidden });
    return Object.assign(row, {
      url: signVariantUrl('full'),
      feed_url: row.kind === 'image' ? signVariantUrl('feed') : null,
    });
  });
