import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const OffersRoute = () => {
  const { OFFER_TABS, OffersScreen } = useAccountScreens();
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
