import { requestRoutes } from '@hourkin/domain/api/requests';
import type * as v from 'valibot';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export const useRequestList = (query: v.InferInput<typeof requestRoutes.listRequests.query>) => {
  const community = useCurrentCommunity();
  return usePagedQuery(requestRoutes.listRequests, { params: { id: community.id }, query });
};
