import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { isPage, resetCache, useCacheStore, type CacheEntry } from './cache';

/** Android reads at most 2 MB per AsyncStorage value, and a character takes up to 3 bytes. */
const MAX_STORED_CHARACTERS = 600_000;
const WRITE_DELAY_MS = 250;
const TOKEN_PREFIX_LENGTH = 8;

const StoredCacheSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    tokenPrefix: v.string(),
    entries: v.record(
      v.string(),
      v.pipe(
        v.object({ resource: v.optional(v.string()), data: v.unknown(), fetchedAt: v.number() }),
        v.transform((entry) => ({ ...entry, isRestored: true })),
      ),
    ),
  }),
);

/** A truncated list has no valid cursor; its next fetch supplies one. */
const truncateList = (data: unknown): unknown =>
  isPage(data) && data.items.length > PAGE_MAX_LIMIT
    ? { ...data, items: data.items.slice(0, PAGE_MAX_LIMIT), next_cursor: null }
    : data;

/** The app cannot open offline without the user and the communities, so they are kept first. */
const getPriority = ({ resource, fetchedAt }: CacheEntry): number =>
  resource === 'user' || resource === 'community' ? Number.MAX_SAFE_INTEGER : fetchedAt;

/** Entries are immutable, so each is serialized once however often the cache is written. */
const jsonByEntry = new WeakMap<CacheEntry, string>();

const serializeEntry = (entry: CacheEntry): string => {
  const json =
    jsonByEntry.get(entry) ?? JSON.stringify({ ...entry, data: truncateList(entry.data) });
  jsonByEntry.set(entry, json);
  return json;
};

/** A JSON object of the entries that fit in MAX_STORED_CHARACTERS, chosen by priority. */
const serializeEntries = (): string => {
  const candidates = Object.entries(useCacheStore.getState().entries).sort(
    ([, first], [, second]) => getPriority(second) - getPriority(first),
  );
  const properties = [];
  let characterCount = 0;
  for (const [url, entry] of candidates) {
    const property = `${JSON.stringify(url)}:${serializeEntry(entry)}`;
    if (characterCount + property.length > MAX_STORED_CHARACTERS) continue;
    characterCount += property.length;
    properties.push(property);
  }
  return `{${properties.join()}}`;
};

let writeTimer: ReturnType<typeof setTimeout> | undefined;
let unsubscribe: (() => void) | undefined;

/** Loads the cache that was stored for this session, and stores every later change. */
export const openCache = async (token: string): Promise<void> => {
  // The prefix tells sessions apart, such as two browser tabs, without storing a usable token.
  const tokenPrefix = token.slice(0, TOKEN_PREFIX_LENGTH);
  const storedJson = await AsyncStorage.getItem(STORAGE_KEYS.cache).catch(() => null);
  const stored = v.safeParse(StoredCacheSchema, storedJson);
  resetCache(
    stored.success && stored.output.tokenPrefix === tokenPrefix ? stored.output.entries : {},
  );

  const writeCache = () => {
    writeTimer = undefined;
    const json = `{"tokenPrefix":${JSON.stringify(tokenPrefix)},"entries":${serializeEntries()}}`;
    void AsyncStorage.setItem(STORAGE_KEYS.cache, json);
  };
  unsubscribe?.();
  unsubscribe = useCacheStore.subscribe((state, previousState) => {
    if (state.entries !== previousState.entries)
      writeTimer ??= setTimeout(writeCache, WRITE_DELAY_MS);
  });
};

export const deleteCache = (): Promise<void> => {
  unsubscribe?.();
  clearTimeout(writeTimer);
  writeTimer = undefined;
  resetCache();
  return AsyncStorage.removeItem(STORAGE_KEYS.cache);
};
