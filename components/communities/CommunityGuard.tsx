import { communityRoutes } from '@hourkin/domain/api/communities';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { GuardFallback } from '@/components/auth/GuardFallback';
import { CurrentCommunityContext } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { useSessionStore } from '@/lib/stores/session';

interface CommunityGuardProps {
  children: ReactNode;
}

/** Provides the selected community, or the user's first. Without one, redirects to the picker. */
export const CommunityGuard = ({ children }: CommunityGuardProps) => {
  const selectedId = useSessionStore((state) => state.selectedCommunityId);
  const listQuery = usePagedQuery(communityRoutes.listCommunities, {});
  const id = selectedId ?? listQuery.data?.[0]?.id;
  const communityQuery = useQuery(communityRoutes.getCommunity, id ? { params: { id } } : null);

  if (communityQuery.isNotFound || (listQuery.data && !id)) return <Redirect href="/communities" />;
  if (!communityQuery.data) return <GuardFallback query={id ? communityQuery : listQuery} />;
  return <CurrentCommunityContext value={communityQuery.data}>{children}</CurrentCommunityContext>;
};
