import { adminRoutes } from '@hourkin/domain/api/admin';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export const useAdminLog = () => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(adminRoutes.listAdminLog, { params: { id } });
};
