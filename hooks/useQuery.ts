import type { Route, RouteInput, RouteOutput } from '@hourkin/domain/api/route';
import { useMemo } from 'react';
import * as v from 'valibot';
import { getErrorMessage, hasStatus, isOfflineError } from '@/lib/api/errors';
import { fetchQuery, getQuery, getResourceId } from '@/lib/api/queries';
import type { QueryState } from '@/lib/api/queryState';
import { findCopy, useCacheStore } from '@/lib/stores/cache';
import { useQueryObserver } from './useQueryObserver';

/** Data that an earlier release stored may not match the current schema. */
const isRouteOutput = <R extends Route>(
  route: R,
  data: unknown,
  isValidated: boolean,
): data is RouteOutput<R> =>
  isValidated || (route.output !== undefined && v.is(route.output, data));

/**
 * Returns a GET route's cached output at once, and keeps it fresh while the screen is focused.
 * A null `input` disables the query.
 */
export const useQuery = <R extends Route & { method: 'GET' }>(
  route: R,
  input: RouteInput<R> | null,
): QueryState<RouteOutput<R>> => {
  const query = input && getQuery(route, input);
  const resourceId = input && getResourceId(route, input);
  useQueryObserver(query);

  const error = useCacheStore((state) => query && state.errors[query.url]);
  const cachedData = useCacheStore((state) => {
    const entry = query && state.entries[query.url];
    if (entry) return entry.data;
    return route.resource && resourceId ? findCopy(state, route.resource, resourceId) : undefined;
  });

  // A response is validated when it arrives. Repeating that for a long list would drop frames.
  const isValidated = useCacheStore((state) => {
    const entry = query && state.entries[query.url];
    return entry ? !entry.isRestored : false;
  });
  const data = useMemo(
    () => (isRouteOutput(route, cachedData, isValidated) ? cachedData : undefined),
    [route, cachedData, isValidated],
  );

  return {
    data,
    errorMessage: error ? getErrorMessage(error) : null,
    isOffline: isOfflineError(error),
    isNotFound: hasStatus(error, 404),
    refetch: () => (query ? fetchQuery(query) : Promise.resolve()),
  };
};
