import { resetCache, useCacheStore } from '@/lib/stores/cache';
import { useSessionStore } from '@/lib/stores/session';
import { sendCommand } from '../commands';
import {
  fetchNextPage,
  fetchQuery,
  getQuery,
  invalidateQueries,
  observeQuery,
  prefetchQuery,
} from '../queries';
import { createErrorBody, interceptFetch, noteRoutes } from './support';

const firstNote = { id: '1', text: 'first' };
const secondNote = { id: '2', text: 'second' };
const editedNote = { id: '1', text: 'edited' };
const params = { id: '1' };

const listQuery = getQuery(noteRoutes.list, {});
const getCachedItems = () => useCacheStore.getState().entries[listQuery.url]?.data.items;

let calls;

const loadList = (items, nextCursor = null) => {
  void fetchQuery(listQuery);
  return calls.at(-1).respond({ items, next_cursor: nextCursor });
};

beforeEach(() => {
  jest.useFakeTimers();
  calls = interceptFetch();
  resetCache();
  useSessionStore.setState({ token: 'first-token' });
});

test('concurrent fetches of one URL share a request', async () => {
  void fetchQuery(listQuery);
  await loadList([firstNote]);

  expect(calls).toHaveLength(1);
});

test('a refetch keeps the identity of an unchanged item', async () => {
  await loadList([firstNote, secondNote]);
  const [, unchangedItem] = getCachedItems();

  await loadList([editedNote, secondNote]);

  expect(getCachedItems()[0]).toEqual(editedNote);
  expect(getCachedItems()[1]).toBe(unchangedItem);
});

test('the result of a write replaces the copy in a cached list', async () => {
  await loadList([firstNote, secondNote]);

  void sendCommand(noteRoutes.update, { params });
  await calls[1].respond(editedNote);

  expect(getCachedItems()).toEqual([editedNote, secondNote]);
});

test('a response that predates a write does not overwrite its result', async () => {
  await loadList([firstNote]);
  void fetchQuery(listQuery);

  void sendCommand(noteRoutes.update, { params });
  await calls[2].respond(editedNote);
  await calls[1].respond({ items: [firstNote], next_cursor: null });

  expect(getCachedItems()).toEqual([editedNote]);
});

test('a response for an earlier session is not cached', async () => {
  void fetchQuery(listQuery);

  useSessionStore.setState({ token: 'second-token' });
  await calls[0].respond({ items: [firstNote], next_cursor: null });

  expect(getCachedItems()).toBeUndefined();
});

test('a prefetch repeats when a write discards its response', async () => {
  void prefetchQuery(listQuery);

  void sendCommand(noteRoutes.update, { params });
  await calls[1].respond(editedNote);
  await calls[0].respond({ items: [firstNote], next_cursor: null });
  await calls[2].respond({ items: [editedNote], next_cursor: null });

  expect(getCachedItems()).toEqual([editedNote]);
});

test('a 404 removes the resource from cached lists', async () => {
  await loadList([firstNote, secondNote]);

  void fetchQuery(getQuery(noteRoutes.get, { params }));
  await calls[1].respond(createErrorBody('not_found'), 404);

  expect(getCachedItems()).toEqual([secondNote]);
});

test('a 404 removes a cached list', async () => {
  await loadList([firstNote]);

  void fetchQuery(listQuery);
  await calls[1].respond(createErrorBody('not_found'), 404);

  expect(getCachedItems()).toBeUndefined();
});

test('a failed refetch keeps the cached list', async () => {
  await loadList([firstNote]);

  void fetchQuery(listQuery);
  await calls[1].respond(createErrorBody('unavailable'), 503);

  expect(getCachedItems()).toEqual([firstNote]);
});

test('the next page is appended without repeating an item', async () => {
  await loadList([firstNote], 'cursor');

  void fetchNextPage(listQuery);
  await jest.advanceTimersByTimeAsync(0);
  await calls[1].respond({ items: [firstNote, secondNote], next_cursor: null });

  expect(calls[1].url).toBe('/api/v1/notes?cursor=cursor');
  expect(getCachedItems()).toEqual([firstNote, secondNote]);
});

test('concurrent fetches of the next page share a request', async () => {
  await loadList([firstNote], 'cursor');

  void fetchNextPage(listQuery);
  void fetchNextPage(listQuery);
  await jest.advanceTimersByTimeAsync(0);
  await calls[1].respond({ items: [secondNote], next_cursor: null });

  expect(calls).toHaveLength(2);
});

test('an invalidated query is refetched only once it is observed', async () => {
  await loadList([firstNote]);

  invalidateQueries(['post']);
  expect(calls).toHaveLength(1);

  const stopObserving = observeQuery(listQuery);
  await calls[1].respond({ items: [editedNote], next_cursor: null });
  stopObserving();
  expect(getCachedItems()).toEqual([editedNote]);
});
