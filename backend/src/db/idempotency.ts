import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { ApiError } from '../errors';
import { defineQuery } from './query';
import { runInTransaction } from './transaction';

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

const deleteKey = defineQuery('DELETE FROM idempotency_keys WHERE user_id = $1 AND key = $2');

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

/**
 * Like `executeIdempotently`, for work that must not run in a transaction, such as an SMTP call.
 * The key is committed first, and deleted if `execute` throws.
 */
export const executeOnceOutsideTransaction = async (
  context: UserContext,
  call: IdempotentCall,
  execute: () => Promise<void>,
): Promise<void> => {
  const attemptId = randomUUID();
  const firstAttemptId = await runInTransaction(context, (transactionContext) =>
    executeIdempotently(transactionContext, call, () => Promise.resolve(attemptId)),
  );
  if (firstAttemptId !== attemptId) return;

  try {
    await execute();
  } catch (error) {
    await deleteKey(context.db, [context.userId, call.key]);
    throw error;
  }
};
