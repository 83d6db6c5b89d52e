import { FileVariantSchema } from '@hourkin/domain/api/media';
import { UNATTACHED_UPLOAD_LIFETIME_DAYS } from '@hourkin/domain/media';
import type { EntityManager } from 'typeorm';
import * as v from 'valibot';
import { UserEntity } from '../auth/entities';
import type { ServiceContext } from '../context';
import { defineQuery } from '../db/query';
import { runInTransaction } from '../db/transaction';
import { defineCronJob, defineJob } from '../jobs/job';
import { getVariantKey } from './store';

export const deleteFilesJob = defineJob(
  'delete_files',
  v.object({ storageKeys: v.array(v.string()) }),
  async ({ mediaStore }, { storageKeys }) => {
    for (const storageKey of storageKeys) {
      for (const variant of FileVariantSchema.options) {
        await mediaStore.deleteFile(getVariantKey(storageKey, variant));
      }
    }
  },
);

/** Deletes the matching uploads with their attachment rows, and their files after the commit. */
const defineUploadDeletion = (conditionSql: string) => {
  const deleteRows = defineQuery<{ storage_key: string }>(
    `DELETE FROM uploads WHERE ${conditionSql} RETURNING storage_key`,
  );
  return async (db: EntityManager, value: string | number): Promise<void> => {
    const storageKeys = (await deleteRows(db, [value])).map((row) => row.storage_key);
    if (storageKeys.length > 0) await deleteFilesJob.enqueue(db, { storageKeys });
  };
};

export const deleteUpload = defineUploadDeletion('storage_key = $1');

const deleteByPost = defineUploadDeletion(
  'storage_key IN (SELECT storage_key FROM attachments WHERE post_id = $1)',
);

const deleteByUploader = defineUploadDeletion(
  'uploader_id = $1 AND NOT EXISTS (SELECT FROM communities WHERE logo_key = storage_key)',
);

const deleteUnattachedByAge = defineUploadDeletion(
  'attached_at IS NULL AND created_at < now() - make_interval(days => $1)',
);

/** Call it before deleting the post, whose attachment rows identify the files. */
export const deletePostAttachments = ({ db }: ServiceContext, postId: string): Promise<void> =>
  deleteByPost(db, postId);

/** Deletes the user's picture and every other upload, except one that is a community's logo. */
export const deleteUserUploads = async ({ db }: ServiceContext, userId: string): Promise<void> => {
  await db.update(UserEntity, { id: userId }, { avatar_key: null });
  await deleteByUploader(db, userId);
};

export const sweepUploadsJob = defineCronJob('sweep_uploads', '43 * * * *', (services) =>
  runInTransaction(services, ({ db }) =>
    deleteUnattachedByAge(db, UNATTACHED_UPLOAD_LIFETIME_DAYS),
  ),
);
