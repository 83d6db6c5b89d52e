import type { Route, RouteInput, RouteOutput } from '@hourkin/domain/api/route';
import { removeCopies, replaceCopies } from '@/lib/stores/cache';
import { callRoute } from './client';
import { hasStatus, isClientError } from './errors';
import { reserveIdempotencyKey } from './idempotencyKeys';
import { getResourceId, invalidateAfterWrite } from './queries';

/**
 * Sends a write and applies its result to the cache. The route's topics are refetched after a
 * failure too: the screen may have been stale, or the server may have committed before a timeout.
 */
export const sendCommand = async <R extends Route>(
  route: R,
  input: RouteInput<R>,
  idempotencyKey?: string,
): Promise<RouteOutput<R>> => {
  try {
    const output = await callRoute(route, input, idempotencyKey);
    if (route.output) replaceCopies(route.resource, output);
    else if (route.method === 'DELETE') removeCopies(route.resource, getResourceId(route, input));
    return output;
  } finally {
    invalidateAfterWrite(route.topics ?? []);
  }
};

/** Like `sendCommand`, with one idempotency key across the user's retries of the same action. */
export const sendUserCommand = async <R extends Route>(
  userId: string,
  route: R,
  input: RouteInput<R>,
): Promise<RouteOutput<R>> => {
  const { key, release } = reserveIdempotencyKey(userId, route, input);
  try {
    const output = await sendCommand(route, input, key);
    release();
    return output;
  } catch (error) {
    // A 401 or 429 is sent before the key is looked up, so an earlier attempt may have committed.
    if (isClientError(error) && !hasStatus(error, 401) && !hasStatus(error, 429)) release();
    throw error;
  }
};
