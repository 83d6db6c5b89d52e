import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EditOfferRoute = () => {
  const { EditOfferScreen, OfferLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferLoader offerId={id}>{(offer) => <EditOfferScreen offer={offer} />}</OfferLoader>;
};

export default EditOfferRoute;
