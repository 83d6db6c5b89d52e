import type { Post } from '@hourkin/domain/api/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NextEventTile } from '@/components/events/NextEventTile';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import { BalanceTile } from '@/components/profile/BalanceTile';
import { OpenRequestsTile } from '@/components/requests/OpenRequestsTile';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { usePinnedPosts, type PostFilter } from '@/hooks/feed/usePostLists';
import { useQueuedPosts } from '@/hooks/feed/useQueuedPosts';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useDeliveryStore } from '@/lib/feed/outboxDelivery';
import { ComposerPrompt } from './ComposerPrompt';
import { EmptyFeed } from './EmptyFeed';
import { FeedFilters } from './FeedFilters';
import { NewPostsPill } from './NewPostsPill';
import { PinnedStrip } from './PinnedStrip';
import { PostCard } from './PostCard';
import { QueuedPostCard } from './QueuedPostCard';

/** Cards are recycled only among those with the same parts. */
const getCardType = (post: Post): string => `${post.type}.${post.attachments[0]?.kind ?? 'text'}`;

export const FeedScreen = () => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const isDesktop = useLayoutSize() === 'desktop';
  const listRef = useRef<FlashListRef<Post>>(null);
  const [filter, setFilter] = useState<PostFilter>({});

  const isScrolledToTop = () => (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0;
  const { query, hasNewPosts, revealNewPosts } = useFeed(filter, isScrolledToTop);
  const pinnedQuery = usePinnedPosts();
  const queuedPosts = useQueuedPosts().filter((post) => post.community_id === community.id);

  const isFiltered = Boolean(filter.type ?? filter.committee_id);
  const composerParams = filter.committee_id ? { committee: filter.committee_id } : undefined;

  const showNewestPosts = () => {
    revealNewPosts();
    listRef.current?.scrollToTop();
  };

  const showSubmittedPost = useEffectEvent(() => {
    setFilter({});
    showNewestPosts();
  });
  useEffect(
    () =>
      useDeliveryStore.subscribe((state, previousState) => {
        if (state.submissionCount > previousState.submissionCount) showSubmittedPost();
      }),
    [],
  );

  return (
    <ListScreen
      ref={listRef}
      kind="tab"
      title={t('navigation.tabs.feed')}
      query={query}
      onRefresh={() => Promise.all([query.refetch(), pinnedQuery.refetch()]).then(revealNewPosts)}
      getItemType={getCardType}
      renderItem={({ item }) => <PostCard post={item} />}
      empty={<EmptyFeed filter={filter} />}
      header={
        <>
          {isDesktop && <ComposerPrompt composerParams={composerParams} />}
          {(isFiltered || query.data?.length !== 0) && (
            <FeedFilters filter={filter} onChange={setFilter} />
          )}
          {!isFiltered && <PinnedStrip posts={pinnedQuery.data ?? []} />}
          {queuedPosts.map((post) => (
            <QueuedPostCard key={post.id} post={post} />
          ))}
        </>
      }
      floatingNotice={hasNewPosts && <NewPostsPill onPress={showNewestPosts} />}
      floatingAction={
        <FloatingButton
          label={t('feed.newPost')}
          href={{ pathname: '/posts/new', params: composerParams }}
        />
      }
      sideColumn={
        <>
          <BalanceTile />
          <OpenRequestsTile />
          <NextEventTile />
        </>
      }
    />
  );
};
