import { walletRoutes } from '@hourkin/domain/api/wallet';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';

export const useWallet = () => {
  const { id } = useCurrentCommunity();
  return useQuery(walletRoutes.getWallet, { params: { id } });
};

export const useLedgerEntries = () => {
  const { id } = useCurrentCommunity();
  return usePagedQuery(walletRoutes.listLedgerEntries, { params: { id } });
};
