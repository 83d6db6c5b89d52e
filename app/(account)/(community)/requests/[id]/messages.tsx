import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const RequestThreadRoute = () => {
  const { RequestLoader, RequestThreadScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request) => <RequestThreadScreen request={request} />}
    </RequestLoader>
  );
};

export default RequestThreadRoute;
