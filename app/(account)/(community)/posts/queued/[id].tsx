import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EditQueuedPostRoute = () => {
  const { EditQueuedPostScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditQueuedPostScreen key={id} postId={id} />;
};

export default EditQueuedPostRoute;
