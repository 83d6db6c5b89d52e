import { eventRoutes } from '@hourkin/domain/api/events';
import type { RouteInput } from '@hourkin/domain/api/route';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** Lists the current community's events. A null `query` disables the request. */
export const useEventList = (query: RouteInput<typeof eventRoutes.listEvents>['query'] | null) => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(eventRoutes.listEvents, query ? { params: { id }, query } : null);
};

/** Lists the proposals that wait for an admin, or a member's own waiting and declined ones. */
export const useProposalList = () => useEventList({ filter: 'proposals', limit: PAGE_MAX_LIMIT });
