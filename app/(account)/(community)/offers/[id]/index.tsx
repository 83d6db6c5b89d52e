import { useLocalSearchParams } from 'expo-router';
import { OfferDetailScreen } from '@/components/offers/OfferDetailScreen';
import { OfferLoader } from '@/components/offers/OfferLoader';

const OfferRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfferLoader offerId={id}>
      {(offer, query) => <OfferDetailScreen offer={offer} query={query} />}
    </OfferLoader>
  );
};

export default OfferRoute;
