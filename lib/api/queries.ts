import { buildRouteUrl, type Route, type UntypedRouteInput } from '@hourkin/domain/api/route';
import type { ChangeKind } from '@hourkin/domain/changes';
import { PAGE_DEFAULT_LIMIT, PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import {
  isPage,
  removeCopies,
  removeEntry,
  replaceCopies,
  storeEntry,
  storeError,
  useCacheStore,
  type CachedPage,
} from '@/lib/stores/cache';
import { useSessionStore } from '@/lib/stores/session';
import { callRoute } from './client';
import { hasStatus, isOfflineError } from './errors';
import { appendPage, replaceFirstPage } from './pages';

/** A screen that regains focus refetches data older than this, even if no change was announced. */
const MAX_AGE_MS = 30_000;

/** The fetch state of one URL. Its data lives in the cache store. */
export interface Query {
  url: string;
  route: Route;
  input: UntypedRouteInput;
  observerCount: number;
  /** The time at which the data becomes stale; 0 after an invalidation or a failure. */
  staleAt: number;
  /** Incremented by this device's own writes. A response that started before one is discarded. */
  writeVersion: number;
  pendingFetch?: Promise<void>;
  pendingPage?: { cursor: string; result: Promise<unknown> };
}

const queries = new Map<string, Query>();

export const getQuery = (route: Route, input: UntypedRouteInput): Query => {
  const url = buildRouteUrl(route, input);
  const query = queries.get(url) ?? {
    url,
    route,
    input,
    observerCount: 0,
    staleAt: 0,
    writeVersion: 0,
  };
  queries.set(url, query);
  return query;
};

/** The id of the resource that a route such as `/posts/:id` addresses directly. */
export const getResourceId = (route: Route, input: UntypedRouteInput): string | undefined =>
  route.path.endsWith('/:id') ? input.params?.id : undefined;

const getCachedList = ({ url }: Query): CachedPage | undefined => {
  const data = useCacheStore.getState().entries[url]?.data;
  return isPage(data) ? data : undefined;
};

/** Fetches and stores a response. Returns false if it failed. */
const fetchIntoCache = async (
  query: Query,
  pageQuery: { limit?: number; cursor?: string },
  mergePage?: (list: CachedPage, page: CachedPage) => CachedPage,
): Promise<boolean> => {
  const { url, route, input, writeVersion } = query;
  try {
    const data: unknown = await callRoute(route, {
      ...input,
      query: { ...input.query, ...pageQuery },
    });
    if (writeVersion !== query.writeVersion) return true;

    replaceCopies(route.resource, data);
    const list = getCachedList(query);
    storeEntry(
      url,
      route.resource,
      mergePage && list && isPage(data) ? mergePage(list, data) : data,
    );
    return true;
  } catch (error) {
    if (writeVersion !== query.writeVersion) return true;

    storeError(url, error);
    if (hasStatus(error, 404)) {
      removeEntry(url);
      removeCopies(route.resource, getResourceId(route, input));
    }
    return false;
  }
};

/** Refetches a resource, or as many items of a list as are loaded, up to one full page. */
const fetchLatest = (query: Query): Promise<boolean> => {
  const itemCount = getCachedList(query)?.items.length ?? 0;
  if (itemCount > PAGE_MAX_LIMIT)
    return fetchIntoCache(query, { limit: PAGE_MAX_LIMIT }, replaceFirstPage);

  const hasOwnLimit = 'limit' in (query.input.query ?? {});
  return fetchIntoCache(
    query,
    itemCount > PAGE_DEFAULT_LIMIT && !hasOwnLimit ? { limit: itemCount } : {},
  );
};

const fetchUntilFresh = async (query: Query): Promise<void> => {
  if (query.route.access !== 'public' && !useSessionStore.getState().token) return;

  query.staleAt = Date.now() + MAX_AGE_MS;
  const isSuccess = await fetchLatest(query);
  if (!isSuccess) query.staleAt = 0;
  else if (query.staleAt === 0 && query.observerCount > 0) await fetchUntilFresh(query);
};

/** Concurrent callers share one request. */
export const fetchQuery = (query: Query): Promise<void> => {
  query.pendingFetch ??= fetchUntilFresh(query).finally(() => {
    query.pendingFetch = undefined;
  });
  return query.pendingFetch;
};

/** Concurrent callers share one request for each cursor. */
export const fetchNextPage = async (query: Query): Promise<void> => {
  await query.pendingFetch;
  const cursor = getCachedList(query)?.next_cursor;
  if (!cursor) return;

  if (query.pendingPage?.cursor !== cursor) {
    // If a refetch moved the cursor meanwhile, appending this page would leave a gap.
    const result = fetchIntoCache(query, { cursor }, (list, page) =>
      list.next_cursor === cursor ? appendPage(list, page) : list,
    );
    query.pendingPage = { cursor, result };
  }
  const { pendingPage } = query;
  await pendingPage.result;
  if (query.pendingPage === pendingPage) query.pendingPage = undefined;
};

/** Fetches `query` for the current session, unless it has cached data of any age. */
export const prefetchQuery = async (query: Query): Promise<void> => {
  const { token } = useSessionStore.getState();
  if (!token || useCacheStore.getState().entries[query.url]) return;
  await fetchQuery(query);

  // A write may have discarded the response.
  const hasFailed = useCacheStore.getState().errors[query.url] !== undefined;
  if (!hasFailed && useSessionStore.getState().token === token) await prefetchQuery(query);
};

/** Keeps `query` fresh until the returned function is called. */
export const observeQuery = (query: Query): (() => void) => {
  // The connection may have returned while nothing observed the query.
  const error = useCacheStore.getState().errors[query.url];
  if (query.observerCount === 0 && isOfflineError(error)) storeError(query.url, undefined);

  query.observerCount += 1;
  if (Date.now() >= query.staleAt) void fetchQuery(query);
  return () => {
    query.observerCount -= 1;
  };
};

const listQueries = (topics: readonly ChangeKind[] | 'all'): Query[] =>
  [...queries.values()].filter(
    ({ route }) => topics === 'all' || route.topics?.some((topic) => topics.includes(topic)),
  );

/** Marks queries as stale. Only those on screen are refetched now; the rest, when next shown. */
export const invalidateQueries = (topics: readonly ChangeKind[] | 'all'): void => {
  for (const query of listQueries(topics)) {
    query.staleAt = 0;
    if (query.observerCount > 0) void fetchQuery(query);
  }
};

/** Like `invalidateQueries`, and also discards responses in flight, which predate the write. */
export const invalidateAfterWrite = (topics: readonly ChangeKind[] | 'all'): void => {
  for (const query of listQueries(topics)) query.writeVersion += 1;
  invalidateQueries(topics);
};

// A response for one session must never be stored in the cache of the next.
useSessionStore.subscribe((state, previousState) => {
  if (state.token !== previousState.token) invalidateAfterWrite('all');
});
