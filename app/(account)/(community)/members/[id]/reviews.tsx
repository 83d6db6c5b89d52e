import { useLocalSearchParams } from 'expo-router';
import { MemberReviewsScreen } from '@/components/members/MemberReviewsScreen';

const MemberReviewsRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberReviewsScreen userId={id} />;
};

export default MemberReviewsRoute;
