import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';

/** A null `userId` disables the query. */
export const useExitPreview = (userId: string | null) => {
  const { id } = useCurrentCommunity();
  return useQuery(
    membershipRoutes.getExitPreview,
    userId ? { params: { id, user_id: userId } } : null,
  );
};
