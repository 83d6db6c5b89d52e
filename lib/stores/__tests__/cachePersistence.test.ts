import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { resetCache, storeEntry, useCacheStore } from '../cache';
import { deleteCache, openCache } from '../cachePersistence';

const TOKEN = 'first-session-token';

const restartWithToken = async (token) => {
  await jest.runOnlyPendingTimersAsync();
  resetCache();
  await openCache(token);
  return useCacheStore.getState().entries;
};

beforeEach(async () => {
  jest.useFakeTimers();
  await deleteCache();
  await openCache(TOKEN);
});

test('an entry survives a restart', async () => {
  storeEntry('/me', 'user', { id: '1' });

  expect(await restartWithToken(TOKEN)).toMatchObject({ '/me': { data: { id: '1' } } });
});

test('a restored entry is marked for validation', async () => {
  storeEntry('/me', 'user', { id: '1' });

  expect(await restartWithToken(TOKEN)).toMatchObject({ '/me': { isRestored: true } });
});

test('another session does not load the stored entries', async () => {
  storeEntry('/me', 'user', { id: '1' });

  expect(await restartWithToken('second-session-token')).toEqual({});
});

test('past the size limit the oldest entries are dropped, but never the user', async () => {
  storeEntry('/me', 'user', { id: '1' });
  for (const url of ['/oldest', '/older', '/newest']) {
    jest.advanceTimersByTime(1);
    storeEntry(url, 'post', 'x'.repeat(250_000));
  }

  expect(Object.keys(await restartWithToken(TOKEN))).toEqual(['/me', '/newest', '/older']);
});

test('deleting the cache cancels a pending write', async () => {
  storeEntry('/me', 'user', { id: '1' });

  await deleteCache();
  await jest.runOnlyPendingTimersAsync();

  expect(await AsyncStorage.getItem(STORAGE_KEYS.cache)).toBeNull();
});
