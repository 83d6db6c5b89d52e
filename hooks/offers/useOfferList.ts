import { offerRoutes, type OfferFilter } from '@hourkin/domain/api/offers';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export const useOfferList = (filter: OfferFilter) =>
  usePagedQuery(offerRoutes.listOffers, {
    params: { id: useCurrentCommunity().id },
    query: { filter },
  });
