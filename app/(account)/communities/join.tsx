import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const JoinCommunityRoute = () => {
  const { JoinCommunityScreen } = useAccountScreens();
  return <JoinCommunityScreen />;
};

export default JoinCommunityRoute;
