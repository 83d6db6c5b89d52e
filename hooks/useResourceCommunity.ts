import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { selectCommunity } from '@/lib/stores/session';

/** Selects the community of a resource that was opened from a link or a notification. */
export const useResourceCommunity = (communityId: string | undefined): void => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && communityId) selectCommunity(communityId);
  }, [isFocused, communityId]);
};
