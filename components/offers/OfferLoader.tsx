import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';
import type { QueryState } from '@/lib/api/queryState';

interface OfferLoaderProps {
  offerId: string;
  children: (offer: Offer, query: QueryState<Offer>) => ReactNode;
}

export const OfferLoader = ({ offerId, children }: OfferLoaderProps) => {
  const { t } = useTranslation();
  const query = useQuery(offerRoutes.getOffer, { params: { id: offerId } });
  return (
    <ResourceLoader query={query} title={t('offers.detail.title')} fallbackHref="/offers">
      {(offer) => children(offer, query)}
    </ResourceLoader>
  );
};
