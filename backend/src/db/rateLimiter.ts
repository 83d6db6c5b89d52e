import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError, type ErrorCode } from '../errors';
import type { Settings } from '../settings';
import { signValue } from '../signing';

export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
  errorCode?: ErrorCode;
}

export interface RateLimiter {
  /** Counts one attempt by `key`. Throws a 429 when the limit is exceeded. */
  consume: (limit: RateLimit, key: string) => Promise<void>;
  /** Reverses `consume` after a success, for limits that count only failures. */
  refund: (limit: RateLimit, key: string) => Promise<void>;
}

/** `pool` must not be TypeORM's: a count has to survive the rollback of the caller's transaction. */
export const createRateLimiter = (pool: pg.Pool, settings: Settings): RateLimiter => {
  const createStore = (limit: RateLimit) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.durationSeconds,
    });

  // Keys contain e-mail and IP addresses, so only their keyed hash is stored.
  const hashKey = (key: string) => signValue(settings, 'rate-limit', key);

  return {
    consume: async (limit, key) => {
      try {
        await createStore(limit).consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError(429, limit.errorCode ?? 'rate_limited', { retryAfterSeconds });
      }
    },
    refund: async (limit, key) => {
      await createStore(limit).reward(hashKey(key));
    },
  };
};
