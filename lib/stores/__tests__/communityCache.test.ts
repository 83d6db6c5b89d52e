import { resetCache, storeEntry, useCacheStore } from '../cache';
import { evictCommunity } from '../communityCache';

const REQUEST_URL = '/api/v1/requests/6f1c0d52-8a53-4c0e-9f0b-3d1a7c2e4b90';
const MESSAGES_URL = `${REQUEST_URL}/messages?limit=50`;

const getCachedUrls = () => Object.keys(useCacheStore.getState().entries);

beforeEach(() => {
  resetCache();
  storeEntry(REQUEST_URL, 'request', { community_id: 'riverside' });
  storeEntry(MESSAGES_URL, undefined, { items: [{ body: '12 Mill Lane' }], next_cursor: null });
});

test("evicting a community removes its resources' nested lists", () => {
  evictCommunity('riverside');

  expect(getCachedUrls()).toEqual([]);
});

test("evicting a community keeps another community's entries", () => {
  evictCommunity('hilltop');

  expect(getCachedUrls()).toEqual([REQUEST_URL, MESSAGES_URL]);
});
