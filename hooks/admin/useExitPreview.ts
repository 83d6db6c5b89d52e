import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';

export const useExitPreview = (userId: string) => {
  const { id } = useCurrentCommunity();
  return useQuery(membershipRoutes.getExitPreview, { params: { id, user_id: userId } });
};
