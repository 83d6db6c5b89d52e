import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '@/components/members/MemberScreen';

const MemberRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen userId={id} />;
};

export default MemberRoute;
