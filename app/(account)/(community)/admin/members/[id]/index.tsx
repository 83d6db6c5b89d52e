import { useLocalSearchParams } from 'expo-router';
import { ManageMemberScreen } from '@/components/admin/ManageMemberScreen';

const ManageMemberRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ManageMemberScreen userId={id} />;
};

export default ManageMemberRoute;
