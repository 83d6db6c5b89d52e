import { Fragment, type ReactNode } from 'react';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useResourceCommunity } from '@/hooks/useResourceCommunity';
import type { QueryState } from '@/lib/api/queryState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './screenProps';

interface ResourceLoaderProps<Resource> extends Pick<ScreenFrameProps, 'title' | 'fallbackHref'> {
  query: QueryState<Resource>;
  children: (resource: Resource) => ReactNode;
}

/** Selects a resource's community and renders its screen, or the loading, error or not-found one. */
export const ResourceLoader = <Resource extends { id: string; community_id: string }>({
  query,
  children,
  ...frame
}: ResourceLoaderProps<Resource>) => {
  const community = useCurrentCommunity();
  useResourceCommunity(query.data?.community_id);

  // `children` read the user's role and their drafts from the current community when they mount.
  if (query.data?.community_id === community.id && !query.isNotFound) {
    return <Fragment key={query.data.id}>{children(query.data)}</Fragment>;
  }
  return (
    <Screen kind="detail" {...frame}>
      <QueryFallback query={query} />
    </Screen>
  );
};
