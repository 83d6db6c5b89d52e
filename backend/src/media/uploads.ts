import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { FileVariantSchema, type FileVariant, type Upload } from '@hourkin/domain/api/media';
import { buildFileDetails, isImageExtension } from '@hourkin/domain/media';
import { In } from 'typeorm';
import type { UserContext } from '../context';
import { ApiError } from '../errors';
import { UploadEntity, type UploadRow } from './entities';
import { detectFileExtension } from './fileType';
import { processImage } from './images';
import { getVariantKey, type MediaStore } from './store';

export interface ReceivedFile {
  path: string;
  name: string;
  bytes: number;
}

const storeVariants = async (
  mediaStore: MediaStore,
  storageKey: string,
  paths: Partial<Record<FileVariant, string>>,
): Promise<void> => {
  for (const variant of FileVariantSchema.options) {
    const path = paths[variant];
    if (!path) continue;
    const content = (await open(path)).createReadStream();
    try {
      await mediaStore.writeFile(getVariantKey(storageKey, variant), content);
    } catch (error) {
      content.destroy();
      throw new ApiError(503, 'media_unavailable', { cause: error });
    }
  }
};

export const createUpload = async (
  { db, userId, mediaStore }: UserContext,
  file: ReceivedFile,
): Promise<Upload> => {
  const extension = await detectFileExtension(file.path, file.name);
  const { paths, bytes, ...imageColumns } = isImageExtension(extension)
    ? await processImage(file.path, extension)
    : { paths: { full: file.path }, bytes: file.bytes };
  const upload = { storage_key: randomUUID(), ...buildFileDetails(file.name, extension, bytes) };

  // The row is inserted first, so that the sweep also finds the files of an interrupted write.
  await db.insert(UploadEntity, { ...upload, ...imageColumns, uploader_id: userId });
  await storeVariants(mediaStore, upload.storage_key, paths);
  return upload;
};

/**
 * Marks the caller's own unattached uploads as attached. Any other key is an error on `field`.
 * The row locks make a concurrent claim, or the sweep, wait for the transaction.
 */
export const claimUploads = async (
  { db, userId }: UserContext,
  storageKeys: string[],
  field: string,
): Promise<UploadRow[]> => {
  if (storageKeys.length === 0) return [];
  const where = { storage_key: In(storageKeys), uploader_id: userId };
  const uploads = await db.find(UploadEntity, {
    where,
    order: { storage_key: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
  if (uploads.length < storageKeys.length) throw new ApiError(400, 'upload_not_found', { field });
  if (uploads.some((upload) => upload.attached_at !== null)) {
    throw new ApiError(409, 'upload_already_attached', { field });
  }
  await db.update(UploadEntity, where, { attached_at: new Date() });
  return uploads;
};
