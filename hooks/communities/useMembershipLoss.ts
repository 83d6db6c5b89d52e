import type { Community } from '@hourkin/domain/api/communities';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import type { QueryState } from '@/lib/api/queryState';
import { evictCommunity } from '@/lib/stores/communityCache';

/** When the open community answers 404, says so, evicts its data and opens the picker. */
export const useMembershipLoss = (
  communityId: string | undefined,
  { data: community, isNotFound }: QueryState<Community>,
): void => {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  // A 404 removes the cached community, so its name has to be kept from before.
  const lastCommunityRef = useRef(community);

  useEffect(() => {
    if (community) lastCommunityRef.current = community;
  }, [community]);

  useEffect(() => {
    if (!communityId || !isNotFound || !isFocused) return;
    const lastCommunity = lastCommunityRef.current;
    if (lastCommunity?.id === communityId) {
      showToast({ message: t('communities.membershipEnded', { name: lastCommunity.name }) });
    }
    router.dismissTo('/communities');
    evictCommunity(communityId);
  }, [communityId, isFocused, isNotFound, router, showToast, t]);
};
