import { eventRoutes } from '@hourkin/domain/api/events';
import type { RouteInput } from '@hourkin/domain/api/route';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** Lists the current community's events. A null `query` disables the request. */
export const useEventList = (query: RouteInput<typeof eventRoutes.listEvents>['query'] | null) => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(eventRoutes.listEvents, query ? { params: { id }, query } : null);
};
