import { communityRoutes } from '@hourkin/domain/api/communities';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export const useCommunities = () => usePagedQuery(communityRoutes.listCommunities, {});
