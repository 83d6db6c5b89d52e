import { create } from 'zustand';

export interface CacheEntry {
  /** The `resource` of the route that produced `data`. */
  resource?: string;
  data: unknown;
  fetchedAt: number;
  /** Loaded from storage, so `data` may come from a release with other schemas. */
  isRestored?: boolean;
}

interface CacheState {
  /** The last response of each GET, by URL. URLs contain the community's id. */
  entries: Record<string, CacheEntry>;
  /** The error of each URL whose last fetch failed. */
  errors: Record<string, unknown>;
}

interface Resource {
  id: string;
}

export interface CachedPage {
  items: Resource[];
  next_cursor: string | null;
}

const hasProperty = <Key extends string>(data: unknown, key: Key): data is Record<Key, unknown> =>
  typeof data === 'object' && data !== null && key in data;

const isResource = (data: unknown): data is Resource =>
  hasProperty(data, 'id') && typeof data.id === 'string';

/** Runs on whole lists at each change of the store, for which a schema is too slow. */
export const isPage = (data: unknown): data is CachedPage =>
  hasProperty(data, 'next_cursor') &&
  hasProperty(data, 'items') &&
  Array.isArray(data.items) &&
  data.items.every(isResource);

/** Keeps the identity of an unchanged copy, so that its card is not rendered again. */
const reuseEqualCopy = (copy: Resource | undefined, latest: Resource): Resource =>
  copy && copy !== latest && JSON.stringify(copy) === JSON.stringify(latest) ? copy : latest;

const reuseEqualItems = (previousData: unknown, data: unknown): unknown => {
  if (!isPage(previousData) || !isPage(data)) return data;
  const copiesById = new Map(previousData.items.map((copy) => [copy.id, copy]));
  return {
    ...data,
    items: data.items.map((item) => reuseEqualCopy(copiesById.get(item.id), item)),
  };
};

const listResources = (data: unknown): Resource[] => {
  if (isPage(data)) return data.items;
  return isResource(data) ? [data] : [];
};

export const useCacheStore = create<CacheState>(() => ({ entries: {}, errors: {} }));

export const resetCache = (entries: CacheState['entries'] = {}): void =>
  useCacheStore.setState({ entries, errors: {} });

/** Applies `update` to every cached copy of the given ids. Returning null removes the copy. */
const updateCopies = (
  resource: string,
  ids: ReadonlySet<string>,
  update: (copy: Resource) => Resource | null,
): CacheState['entries'] => {
  const entries: CacheState['entries'] = {};
  for (const [url, entry] of Object.entries(useCacheStore.getState().entries)) {
    const copies = entry.resource === resource ? listResources(entry.data) : [];
    if (!copies.some((copy) => ids.has(copy.id))) {
      entries[url] = entry;
      continue;
    }
    const items = copies.flatMap((copy) => (ids.has(copy.id) ? (update(copy) ?? []) : copy));
    const data = isPage(entry.data) ? { ...entry.data, items } : items[0];
    if (data) entries[url] = { ...entry, data };
  }
  return entries;
};

/** Replaces every cached copy of the resource, or of the page's items, that `data` holds. */
export const replaceCopies = (resource: string | undefined, data: unknown): void => {
  if (!resource) return;
  const latestById = new Map(listResources(data).map((item) => [item.id, item]));
  const ids = new Set(latestById.keys());
  useCacheStore.setState({
    entries: updateCopies(resource, ids, (copy) =>
      reuseEqualCopy(copy, latestById.get(copy.id) ?? copy),
    ),
  });
};

export const removeCopies = (resource: string | undefined, id: string | undefined): void => {
  if (!resource || !id) return;
  useCacheStore.setState({ entries: updateCopies(resource, new Set([id]), () => null) });
};

/** Finds a resource in any cached list, so that its detail screen opens without a request. */
export const findCopy = (state: CacheState, resource: string, id: string): unknown =>
  Object.values(state.entries)
    .filter((entry) => entry.resource === resource)
    .flatMap((entry) => listResources(entry.data))
    .find((copy) => copy.id === id);

export const storeEntry = (url: string, resource: string | undefined, data: unknown): void =>
  useCacheStore.setState(({ entries, errors }) => ({
    entries: {
      ...entries,
      [url]: { resource, data: reuseEqualItems(entries[url]?.data, data), fetchedAt: Date.now() },
    },
    errors: { ...errors, [url]: undefined },
  }));

export const removeEntry = (url: string): void =>
  useCacheStore.setState(({ entries }) => {
    const { [url]: _removedEntry, ...otherEntries } = entries;
    return { entries: otherEntries };
  });

export const storeError = (url: string, error: unknown): void =>
  useCacheStore.setState(({ errors }) => ({ errors: { ...errors, [url]: error } }));
