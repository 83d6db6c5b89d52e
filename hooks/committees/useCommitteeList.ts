import { committeeRoutes } from '@hourkin/domain/api/committees';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** Lists the current community's committees by name. */
export const useCommitteeList = () => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(committeeRoutes.listCommittees, {
    params: { id },
    query: { limit: PAGE_MAX_LIMIT },
  });
};
