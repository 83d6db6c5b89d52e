import { useLocalSearchParams, useRouter } from 'expo-router';
import { OFFER_TABS, OffersScreen } from '@/components/offers/OffersScreen';

const OffersRoute = () => {
  const router = useRouter();
  const params = useLocalSearchParams<{ filter?: string }>();
  return (
    <OffersScreen
      filter={OFFER_TABS.find((tab) => tab === params.filter) ?? 'upcoming'}
      onFilterChange={(filter) => router.setParams({ filter })}
    />
  );
};

export default OffersRoute;
