import { useLocalSearchParams } from 'expo-router';
import { RequestLoader } from '@/components/requests/RequestLoader';
import { EditRequestScreen } from '@/components/requests/EditRequestScreen';

const EditRequestRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequestLoader requestId={id}>
      {(request) => <EditRequestScreen request={request} />}
    </RequestLoader>
  );
};

export default EditRequestRoute;
