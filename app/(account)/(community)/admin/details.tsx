import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CommunityDetailsRoute = () => {
  const { CommunityDetailsScreen } = useAccountScreens();
  return <CommunityDetailsScreen />;
};

export default CommunityDetailsRoute;
