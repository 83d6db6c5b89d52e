import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const DevicesRoute = () => {
  const { DevicesScreen } = useAccountScreens();
  return <DevicesScreen />;
};

export default DevicesRoute;
