import { useEffect } from 'react';
import { useCurrentUser } from '@/contexts/AccountContext';
import { deliverOutbox } from '@/lib/feed/outboxDelivery';
import { subscribeToReconnect } from '@/lib/live/subscriptions';
import { useQueuedPosts } from './useQueuedPosts';

/** Covers failures that leave the stream connected, such as an interrupted upload or a 503. */
const RETRY_INTERVAL_MS = 30_000;

/** Sends the current user's waiting posts, to every community, while the caller is mounted. */
export const useOutboxDelivery = (): void => {
  const userId = useCurrentUser().id;
  const hasWaitingPosts = useQueuedPosts().some((post) => post.status === 'waiting');

  useEffect(() => {
    if (!hasWaitingPosts) return;
    const startDelivery = () => void deliverOutbox(userId);
    const retryTimer = setInterval(startDelivery, RETRY_INTERVAL_MS);
    const unsubscribe = subscribeToReconnect(startDelivery);
    return () => {
      clearInterval(retryTimer);
      unsubscribe();
    };
  }, [userId, hasWaitingPosts]);
};
