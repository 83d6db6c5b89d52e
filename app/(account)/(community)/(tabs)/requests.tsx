import { useLocalSearchParams, useRouter } from 'expo-router';
import { REQUEST_TABS, RequestsScreen } from '@/components/requests/RequestsScreen';

const RequestsRoute = () => {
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
