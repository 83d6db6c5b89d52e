import { getUser } from '../auth/users';
import type { UserContext } from '../context';
import { defineQuery } from '../db/query';
import type { RateLimit } from '../db/rateLimiter';
import { signFileUrl } from '../media/fileUrls';
import { EXPORT_QUERIES } from './exportQueries';

const EXPORT_LIMIT: RateLimit = { name: 'export', points: 30, durationSeconds: 3600 };

const selectUploads = defineQuery<{ storage_key: string; is_hidden: boolean }>(`
  SELECT storage_key, u.kind, u.file_name, u.bytes, u.mime, a.post_id, a.description,
    p.hidden IS TRUE AS is_hidden, u.created_at
  FROM uploads u LEFT JOIN attachments a USING (storage_key) LEFT JOIN posts p ON p.id = a.post_id
  WHERE u.uploader_id = $1 ORDER BY u.created_at`);

const listUploads = async ({ db, settings, userId }: UserContext) =>
  (await selectUploads(db, [userId])).map(({ storage_key, is_hidden, ...upload }) => ({
    ...upload,
    url: signFileUrl(settings, {
      storageKey: storage_key,
      variant: 'full',
      viewerId: userId,
      isHidden: is_hidden,
    }),
  }));

/** Reads one snapshot, so that the balances agree with the ledger entries. */
export const exportAccount = async (
  requestContext: UserContext,
): Promise<Record<string, unknown>> => {
  const { userId, rateLimiter } = requestContext;
  await rateLimiter.consume(EXPORT_LIMIT, userId);

  return requestContext.db.transaction('REPEATABLE READ', async (db) => {
    const context = { ...requestContext, db };
    const sections: Record<string, unknown> = {
      exported_at: new Date().toISOString(),
      user: await getUser(context, userId),
    };
    for (const [key, selectRows] of Object.entries(EXPORT_QUERIES)) {
      sections[key] = await selectRows(db, [userId]);
    }
    return { ...sections, uploads: await listUploads(context) };
  });
};
