import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const DirectoryRoute = () => {
  const { DirectoryScreen } = useAccountScreens();
  return <DirectoryScreen />;
};

export default DirectoryRoute;
