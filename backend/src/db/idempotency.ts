import type { UserContext } from '../context';
import { ApiError } from '../errors';
import { defineQuery } from './query';

export const IDEMPOTENCY_KEY_LIFETIME_DAYS = 30;
const KEY_MAX_LENGTH = 255;

export interface IdempotentCall {
  key: string | undefined;
  path: string;
}

/** On a conflict, waits for the other transaction and returns its row through a no-op update. */
const claimKey = defineQuery<{ request_path: string; resource_id: string | null }>(`
  INSERT INTO idempotency_keys (user_id, key, request_path) VALUES ($1, $2, $3)
  ON CONFLICT (user_id, key) DO UPDATE SET request_path = idempotency_keys.request_path
  RETURNING request_path, resource_id`);

const storeResourceId = defineQuery(
  'UPDATE idempotency_keys SET resource_id = $3 WHERE user_id = $1 AND key = $2',
);

const selectKey = defineQuery<{ key: string }>(
  'SELECT key FROM idempotency_keys WHERE user_id = $1 AND key = $2 AND request_path = $3',
);

export const isCompletedCall = async (
  { db, userId }: UserContext,
  { key, path }: IdempotentCall,
): Promise<boolean> => (await selectKey(db, [userId, key, path])).length > 0;

/**
 * Runs `execute` at most once per user and key, and returns the resource id of the first run.
 * Only the id is stored, so a replay reads current data under the caller's current permissions.
 */
export const executeIdempotently = async (
  { db, userId }: UserContext,
  { key, path }: IdempotentCall,
  execute: () => Promise<string>,
): Promise<string> => {
  if (key === undefined) return execute();
  if (key === '' || key.length > KEY_MAX_LENGTH) {
    throw new ApiError(400, 'invalid_idempotency_key', { values: { limit: KEY_MAX_LENGTH } });
  }

  const [claim] = await claimKey(db, [userId, key, path]);
  if (claim?.request_path !== path) throw new ApiError(409, 'idempotency_key_reused');
  if (claim.resource_id !== null) return claim.resource_id;

  const resourceId = await execute();
  await storeResourceId(db, [userId, key, resourceId]);
  return resourceId;
};
