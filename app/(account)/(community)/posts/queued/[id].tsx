import { useLocalSearchParams } from 'expo-router';
import { EditQueuedPostScreen } from '@/components/feed/EditQueuedPostScreen';

const EditQueuedPostRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditQueuedPostScreen key={id} postId={id} />;
};

export default EditQueuedPostRoute;
