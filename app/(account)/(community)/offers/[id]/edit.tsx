import { useLocalSearchParams } from 'expo-router';
import { EditOfferScreen } from '@/components/offers/EditOfferScreen';
import { OfferLoader } from '@/components/offers/OfferLoader';

const EditOfferRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferLoader offerId={id}>{(offer) => <EditOfferScreen offer={offer} />}</OfferLoader>;
};

export default EditOfferRoute;
