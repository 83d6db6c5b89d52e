import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const OfferThreadRoute = () => {
  const { OfferLoader, OfferThreadScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferLoader offerId={id}>{(offer) => <OfferThreadScreen offer={offer} />}</OfferLoader>;
};

export default OfferThreadRoute;
