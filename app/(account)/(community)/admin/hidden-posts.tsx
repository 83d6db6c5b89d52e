import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const HiddenPostsRoute = () => {
  const { HiddenPostsScreen } = useAccountScreens();
  return <HiddenPostsScreen />;
};

export default HiddenPostsRoute;
