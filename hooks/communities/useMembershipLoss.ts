import type { Community } from '@hourkin/domain/api/communities';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { QueryState } from '@/lib/api/queryState';
import { evictCommunity } from '@/lib/stores/communityCache';
import { useSessionStore } from '@/lib/stores/session';

/** When the open community answers 404, evicts its data and opens the picker, which explains. */
export const useMembershipLoss = (
  communityId: string | undefined,
  { data: community, isNotFound }: QueryState<Community>,
): void => {
  const router = useRouter();
  const isFocused = useIsFocused();
  // A 404 removes the cached community, so its name has to be kept from before.
  const lastCommunityRef = useRef(community);

  useEffect(() => {
    if (community) lastCommunityRef.current = community;
  }, [community]);

  useEffect(() => {
    if (!communityId || !isNotFound || !isFocused) return;
    const lastCommunity = lastCommunityRef.current;
    if (lastCommunity?.id === communityId) {
      useSessionStore.setState({ lostCommunityName: lastCommunity.name });
    }
    router.dismissTo('/communities');
    evictCommunity(communityId);
  }, [communityId, isFocused, isNotFound, router]);
};
