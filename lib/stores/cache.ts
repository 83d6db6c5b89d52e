import * as v from 'valibot';
import { create } from 'zustand';

export interface CacheEntry {
  /** The `resource` of the route that produced `data`. */
  resource?: string;
  data: unknown;
  fetchedAt: number;
}

interface CacheState {
  /** The last response of each GET, by URL. URLs contain the community's id. */
  entries: Record<string, CacheEntry>;
  /** The error of each URL whose last fetch failed. */
  errors: Record<string, unknown>;
}

const ResourceSchema = v.object({ id: v.string() });
const PageSchema = v.object({
  items: v.array(ResourceSchema),
  next_cursor: v.nullable(v.string()),
});
type Resource = v.InferOutput<typeof ResourceSchema>;
export type CachedPage = v.InferOutput<typeof PageSchema>;

export const isPage = (data: unknown): data is CachedPage => v.is(PageSchema, data);
const isResource = (data: unknown): data is Resource => v.is(ResourceSchema, data);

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
    entries: updateCopies(resource, ids, (copy) => latestById.get(copy.id) ?? copy),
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
    entries: { ...entries, [url]: { resource, data, fetchedAt: Date.now() } },
    errors: { ...errors, [url]: undefined },
  }));

export const removeEntry = (url: string): void =>
  useCacheStore.setState(({ entries }) => {
    const { [url]: _removedEntry, ...otherEntries } = entries;
    return { entries: otherEntries };
  });

export const storeError = (url: string, error: unknown): void =>
  useCacheStore.setState(({ errors }) => ({ errors: { ...errors, [url]: error } }));
