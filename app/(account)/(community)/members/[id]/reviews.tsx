import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const MemberReviewsRoute = () => {
  const { MemberReviewsScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberReviewsScreen userId={id} />;
};

export default MemberReviewsRoute;
