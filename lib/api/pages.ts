import type { CachedPage } from '@/lib/stores/cache';

const excludeItemsOf = (page: CachedPage, items: CachedPage['items']): CachedPage['items'] => {
  const ids = new Set(page.items.map((item) => item.id));
  return items.filter((item) => !ids.has(item.id));
};

export const appendPage = (list: CachedPage, nextPage: CachedPage): CachedPage => ({
  ...nextPage,
  items: [...excludeItemsOf(nextPage, list.items), ...nextPage.items],
});

/** Replaces the start of `list` and keeps the items loaded after it, so scrolling is not reset. */
export const replaceFirstPage = (list: CachedPage, firstPage: CachedPage): CachedPage => {
  const lastId = firstPage.items.at(-1)?.id;
  const boundaryIndex = list.items.findIndex((item) => item.id === lastId);
  if (firstPage.next_cursor === null || boundaryIndex === -1) return firstPage;

  const laterItems = excludeItemsOf(firstPage, list.items.slice(boundaryIndex + 1));
  if (laterItems.length === 0) return firstPage;
  return {
    ...firstPage,
    items: [...firstPage.items, ...laterItems],
    next_cursor: list.next_cursor,
  };
};
