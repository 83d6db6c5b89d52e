import { communityRoutes } from '@hourkin/domain/api/communities';
import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { GuardFallback } from '@/components/auth/GuardFallback';
import { CurrentCommunityContext } from '@/contexts/AccountContext';
import { useCommunities } from '@/hooks/communities/useCommunities';
import { useMembershipLoss } from '@/hooks/communities/useMembershipLoss';
import { useQuery } from '@/hooks/useQuery';
import { selectCommunity, useSessionStore } from '@/lib/stores/session';

interface CommunityGuardProps {
  children: ReactNode;
}

/** Provides the selected community, or the user's first. Without one, redirects to the picker. */
export const CommunityGuard = ({ children }: CommunityGuardProps) => {
  const selectedId = useSessionStore((state) => state.selectedCommunityId);
  const listQuery = useCommunities();
  const id = selectedId ?? listQuery.data?.[0]?.id;
  const communityQuery = useQuery(communityRoutes.getCommunity, id ? { params: { id } } : null);
  useMembershipLoss(id, communityQuery);

  // Without a selection, a change of the list would switch the community under the open screen.
  // The store is read again because a child's effect, which runs first, may have selected one.
  useEffect(() => {
    if (id && useSessionStore.getState().selectedCommunityId === null) selectCommunity(id);
  }, [id]);

  if (communityQuery.isNotFound) return null;
  if (listQuery.data && !id) return <Redirect href="/communities" />;
  if (!communityQuery.data) return <GuardFallback query={id ? communityQuery : listQuery} />;
  return <CurrentCommunityContext value={communityQuery.data}>{children}</CurrentCommunityContext>;
};
