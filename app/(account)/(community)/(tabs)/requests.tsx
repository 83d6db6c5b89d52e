import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { REQUEST_TABS, RequestsScreen } from '@/components/requests/RequestsScreen';
import { preloadRoutes } from '@/lib/preloadRoutes';

const importRequestRoute = () => import('../requests/[id]');

const RequestsRoute = () => {
  const router = useRouter();
  const params = useLocalSearchParams<{ filter?: string }>();

  // The web loads each route on demand, and a cached request must open after the connection drops.
  useEffect(() => preloadRoutes([importRequestRoute]), []);

  return (
    <RequestsScreen
      filter={REQUEST_TABS.find((tab) => tab === params.filter) ?? 'open'}
      onFilterChange={(filter) => router.setParams({ filter })}
    />
  );
};

export default RequestsRoute;
