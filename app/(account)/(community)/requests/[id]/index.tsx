import { useLocalSearchParams } from 'expo-router';
import { RequestDetailScreen } from '@/components/requests/RequestDetailScreen';
import { RequestLoader } from '@/components/requests/RequestLoader';

const RequestRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request, query) => <RequestDetailScreen request={request} query={query} />}
    </RequestLoader>
  );
};

export default RequestRoute;
