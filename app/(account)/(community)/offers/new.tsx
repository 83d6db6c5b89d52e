import { useLocalSearchParams } from 'expo-router';
import { NewOfferScreen } from '@/components/offers/NewOfferScreen';
import { OfferLoader } from '@/components/offers/OfferLoader';

const NewOfferRoute = () => {
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  if (!repeat) return <NewOfferScreen />;
  return (
    <OfferLoader offerId={repeat}>{(offer) => <NewOfferScreen original={offer} />}</OfferLoader>
  );
};

export default NewOfferRoute;
