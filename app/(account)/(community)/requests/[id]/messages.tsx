import { useLocalSearchParams } from 'expo-router';
import { RequestLoader } from '@/components/requests/RequestLoader';
import { RequestThreadScreen } from '@/components/requests/RequestThreadScreen';

const RequestThreadRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request) => <RequestThreadScreen request={request} />}
    </RequestLoader>
  );
};

export default RequestThreadRoute;
