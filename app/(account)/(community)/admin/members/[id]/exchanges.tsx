import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const MemberExchangesRoute = () => {
  const { MemberExchangesScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberExchangesScreen userId={id} />;
};

export default MemberExchangesRoute;
