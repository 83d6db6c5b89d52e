import { useLocalSearchParams } from 'expo-router';
import { MemberExchangesScreen } from '@/components/admin/MemberExchangesScreen';

const MemberExchangesRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberExchangesScreen userId={id} />;
};

export default MemberExchangesRoute;
