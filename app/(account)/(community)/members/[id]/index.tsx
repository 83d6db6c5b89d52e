import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const MemberRoute = () => {
  const { MemberScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen userId={id} />;
};

export default MemberRoute;
