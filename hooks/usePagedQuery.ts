import type { Page } from '@hourkin/domain/api/common';
import type { Route, RouteInput } from '@hourkin/domain/api/route';
import { useState } from 'react';
import type * as v from 'valibot';
import { fetchNextPage, getQuery } from '@/lib/api/queries';
import type { PagedQueryState } from '@/lib/api/queryState';
import { useQuery } from './useQuery';

type ListRoute = Route & { method: 'GET'; output: v.GenericSchema<unknown, Page<{ id: string }>> };
type ListItem<R extends ListRoute> = v.InferOutput<R['output']>['items'][number];

/** Like `useQuery` for a list: `data` holds the items of every page loaded so far. */
export const usePagedQuery = <R extends ListRoute>(
  route: R,
  input: RouteInput<R> | null,
): PagedQueryState<ListItem<R>> => {
  const { data, ...queryState } = useQuery(route, input);
  const [isFetchingNextPage, setIsFetchingNextPage] = useState(false);
  // TypeScript cannot resolve the conditional RouteOutput type for a generic R.
  const page = data as Page<ListItem<R>> | undefined;

  return {
    ...queryState,
    data: page?.items,
    hasNextPage: Boolean(page?.next_cursor),
    isFetchingNextPage,
    fetchNextPage: async () => {
      if (!input) return;
      setIsFetchingNextPage(true);
      await fetchNextPage(getQuery(route, input));
      setIsFetchingNextPage(false);
    },
  };
};
