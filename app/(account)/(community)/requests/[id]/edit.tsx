import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EditRequestRoute = () => {
  const { RequestLoader, EditRequestScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request) => <EditRequestScreen request={request} />}
    </RequestLoader>
  );
};

export default EditRequestRoute;
