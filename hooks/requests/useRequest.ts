import { requestRoutes } from '@hourkin/domain/api/requests';
import { useQuery } from '@/hooks/useQuery';
import { useResourceCommunity } from '@/hooks/useResourceCommunity';

/** Loads a request and selects its community. */
export const useRequest = (requestId: string) => {
  const query = useQuery(requestRoutes.getRequest, { params: { id: requestId } });
  useResourceCommunity(query.data?.community_id);
  return query;
};
