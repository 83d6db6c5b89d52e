import { adminRoutes, type AttentionStatus } from '@hourkin/domain/api/admin';
import type { AttentionKind } from '@hourkin/domain/attention';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';

/** The query is disabled for members who are not admins. */
export const useAttentionCounts = (status: AttentionStatus = 'open') => {
  const { id, role } = useCurrentCommunity();
  const query = useQuery(
    adminRoutes.countAttentionItems,
    role === 'admin' ? { params: { id }, query: { status } } : null,
  );
  return { ...query, totalCount: query.data?.counts.reduce((sum, { count }) => sum + count, 0) };
};

export const useAttentionItems = (kind: AttentionKind, status: AttentionStatus) => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(adminRoutes.listAttentionItems, { params: { id }, query: { kind, status } });
};
