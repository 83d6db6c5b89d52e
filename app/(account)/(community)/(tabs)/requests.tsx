import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const RequestsRoute = () => {
  const { REQUEST_TABS, RequestsScreen } = useAccountScreens();
  const router = useRouter();
  const params = useLocalSearchParams<{ filter?: string }>();
  return (
    <RequestsScreen
      filter={REQUEST_TABS.find((tab) => tab === params.filter) ?? 'open'}
      onFilterChange={(filter) => router.setParams({ filter })}
    />
  );
};

export default RequestsRoute;
