import type { Post } from '@hourkin/domain/api/posts';
import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { usePostList, type PostFilter } from './usePostLists';

/** The newest post that the reader has been shown in one list. */
interface ReadPosition {
  listKey: string;
  createdAt: string;
}

/** The feed without other members' newer posts, which wait until `revealNewPosts` is called. */
export const useFeed = (filter: PostFilter, isScrolledToTop: () => boolean) => {
  const user = useCurrentUser();
  const community = useCurrentCommunity();
  const query = usePostList(filter);
  const listKey = [community.id, filter.type, filter.committee_id].join();

  const [position, setPosition] = useState<ReadPosition | null>(null);
  const newestPost = query.data?.[0];
  if (newestPost && position?.listKey !== listKey) {
    setPosition({ listKey, createdAt: newestPost.created_at });
  }
  const revealNewPosts = () => setPosition(null);

  // A list opens from the cache, and its first response replaces it unless reading has begun.
  const openedListKeyRef = useRef<string>(null);
  useFocusEffect(() => {
    if (openedListKeyRef.current === listKey) return;
    openedListKeyRef.current = listKey;
    void query.refetch().then(() => {
      if (isScrolledToTop()) revealNewPosts();
    });
  });

  const isRevealed = (post: Post) =>
    !position || post.created_at <= position.createdAt || post.author_id === user.id;
  const posts = query.data?.some(isRevealed) ? query.data.filter(isRevealed) : query.data;

  return {
    query: { ...query, data: posts },
    hasNewPosts: posts?.length !== query.data?.length,
    revealNewPosts,
  };
};
