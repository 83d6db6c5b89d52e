import { useLocalSearchParams } from 'expo-router';
import { OfferLoader } from '@/components/offers/OfferLoader';
import { OfferThreadScreen } from '@/components/offers/OfferThreadScreen';

const OfferThreadRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferLoader offerId={id}>{(offer) => <OfferThreadScreen offer={offer} />}</OfferLoader>;
};

export default OfferThreadRoute;
