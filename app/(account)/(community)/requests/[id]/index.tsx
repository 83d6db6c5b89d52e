import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const RequestRoute = () => {
  const { RequestDetailScreen, RequestLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request, query) => <RequestDetailScreen request={request} query={query} />}
    </RequestLoader>
  );
};

export default RequestRoute;
