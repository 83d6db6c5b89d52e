import { createPageSchema } from '@hourkin/domain/api/common';
import { defineRoute } from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { getQuery, observeQuery } from '@/lib/api/queries';
import { useCacheStore } from '@/lib/stores/cache';
import { useSessionStore } from '@/lib/stores/session';
import { startLiveUpdates } from '../liveUpdates';
import { advanceTime, installFakeTransport } from './fakeTransport';

const postsQuery = getQuery(
  defineRoute({
    method: 'GET',
    path: '/posts',
    access: 'user',
    output: createPageSchema(v.object({ id: v.string() })),
    topics: ['post'],
  }),
  {},
);

let posts, streams, setAppState, stopObserving, stopLiveUpdates;

const getShownPosts = () => useCacheStore.getState().entries[postsQuery.url].data.items;
const countOpenStreams = () => streams.filter((stream) => !stream.isClosed).length;

const acceptLatestStream = async () => {
  streams.at(-1).sendHeartbeat();
  await advanceTime(0);
  fetch.mockClear();
};

beforeEach(async () => {
  jest.useFakeTimers();
  // Every jittered delay takes its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(0.9999);
  posts = [];
  ({ streams, setAppState } = installFakeTransport(() => ({ items: posts, next_cursor: null })));
  useSessionStore.setState({ token: 'token' });
  stopObserving = observeQuery(postsQuery);
  stopLiveUpdates = startLiveUpdates('community-id', 'token');
  await advanceTime(0);
});

afterEach(async () => {
  stopObserving();
  stopLiveUpdates();
  await advanceTime(1_000);
  Math.random.mockRestore();
});

describe('the connection', () => {
  it('is closed while the app is in the background', async () => {
    await acceptLatestStream();
    setAppState('background');
    await advanceTime(600_000);
    expect(countOpenStreams()).toBe(0);
  });

  it('is opened once on return to the foreground, and the missed post shows', async () => {
    await acceptLatestStream();
    setAppState('background');
    posts = [{ id: 'missed' }];
    await advanceTime(600_000);

    setAppState('inactive');
    setAppState('active');
    await advanceTime(0);
    await acceptLatestStream();
    await advanceTime(10_000);

    expect(streams).toHaveLength(2);
    expect(getShownPosts()).toEqual(posts);
  });

  it('backs off after 504 and 504, then reconnects and refetches at 200', async () => {
    streams[0].endResponse(504);
    await advanceTime(900);
    expect(streams).toHaveLength(1);
    await advanceTime(200);
    expect(streams).toHaveLength(2);

    streams[1].endResponse(504);
    posts = [{ id: 'missed' }];
    await advanceTime(1_900);
    expect(streams).toHaveLength(2);
    await advanceTime(200);
    expect(streams).toHaveLength(3);

    await acceptLatestStream();
    expect(getShownPosts()).toEqual(posts);
  });

  it('refetches a change that was committed just before it opened', async () => {
    posts = [{ id: 'early' }];
    await acceptLatestStream();
    expect(getShownPosts()).toEqual(posts);
  });

  it.each([
    ['the socket drops', (stream) => stream.onerror(), 1_100],
    ['the server ends the response', (stream) => stream.endResponse(200), 1_100],
    ['two heartbeats are missing', () => undefined, 57_000],
  ])('is replaced when %s', async (_name, interruptStream, delayMs) => {
    await acceptLatestStream();
    interruptStream(streams[0]);
    await advanceTime(delayMs);
    expect(streams.map((stream) => stream.isClosed)).toEqual([true, false]);
  });

  it('ends the session at a 401', async () => {
    streams[0].endResponse(401);
    await advanceTime(0);
    expect(useSessionStore.getState().token).toBeNull();
  });
});

describe('a change', () => {
  beforeEach(acceptLatestStream);

  it('is merged with the rest of its burst into one refetch', async () => {
    for (let index = 0; index < 50; index += 1) {
      streams[0].sendChange('post');
      await advanceTime(10);
    }
    await advanceTime(1_000);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('is refetched after a random delay', async () => {
    Math.random.mockReturnValue(0.5);
    streams[0].sendChange('post');
    await advanceTime(474);
    expect(fetch).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it.each(['event', 'unknown_kind'])('of kind %s does not refetch posts', async (kind) => {
    streams[0].sendChange(kind);
    await advanceTime(1_000);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('refetches a hidden list only when it is shown again', async () => {
    stopObserving();
    streams[0].sendChange('post');
    await advanceTime(1_000);
    expect(fetch).not.toHaveBeenCalled();

    stopObserving = observeQuery(postsQuery);
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
