import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const BadgesRoute = () => {
  const { BadgesScreen } = useAccountScreens();
  return <BadgesScreen />;
};

export default BadgesRoute;
