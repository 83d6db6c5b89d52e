import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NewOfferRoute = () => {
  const { NewOfferScreen, OfferLoader } = useAccountScreens();
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  if (!repeat) return <NewOfferScreen />;
  return (
    <OfferLoader offerId={repeat}>{(offer) => <NewOfferScreen original={offer} />}</OfferLoader>
  );
};

export default NewOfferRoute;
