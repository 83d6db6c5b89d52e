/** A server resource as screens see it. It is loading while it has no data and no errorMessage. */
export interface QueryState<T> {
  data: T | undefined;
  errorMessage: string | null;
  isOffline: boolean;
  isNotFound: boolean;
  refetch: () => Promise<void>;
}

export interface PagedQueryState<T> extends QueryState<T[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<void>;
}
