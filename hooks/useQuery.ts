import type { Route, RouteInput, RouteOutput } from '@hourkin/domain/api/route';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import * as v from 'valibot';
import { getErrorMessage, hasStatus, isOfflineError } from '@/lib/api/errors';
import { fetchQuery, getQuery, getResourceId, observeQuery } from '@/lib/api/queries';
import type { QueryState } from '@/lib/api/queryState';
import { findCopy, useCacheStore } from '@/lib/stores/cache';

const isRouteOutput = <R extends Route>(route: R, data: unknown): data is RouteOutput<R> =>
  route.output !== undefined && v.is(route.output, data);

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
  const isFocused = useIsFocused();

  useEffect(() => (query && isFocused ? observeQuery(query) : undefined), [query, isFocused]);

  const error = useCacheStore((state) => query && state.errors[query.url]);
  const cachedData = useCacheStore((state) => {
    const entry = query && state.entries[query.url];
    if (entry) return entry.data;
    return route.resource && resourceId ? findCopy(state, route.resource, resourceId) : undefined;
  });

  // Data that an earlier release stored may not match the current schema.
  const data = useMemo(
    () => (isRouteOutput(route, cachedData) ? cachedData : undefined),
    [route, cachedData],
  );

  return {
    data,
    errorMessage: error ? getErrorMessage(error) : null,
    isOffline: isOfflineError(error),
    isNotFound: hasStatus(error, 404),
    refetch: () => (query ? fetchQuery(query) : Promise.resolve()),
  };
};
