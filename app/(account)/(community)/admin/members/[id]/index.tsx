import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ManageMemberRoute = () => {
  const { ManageMemberScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ManageMemberScreen userId={id} />;
};

export default ManageMemberRoute;
