import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const OfferRoute = () => {
  const { OfferDetailScreen, OfferLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfferLoader offerId={id}>
      {(offer, query) => <OfferDetailScreen offer={offer} query={query} />}
    </OfferLoader>
  );
};

export default OfferRoute;
