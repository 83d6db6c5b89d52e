import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const SettingsRoute = () => {
  const { SettingsScreen } = useAccountScreens();
  return <SettingsScreen />;
};

export default SettingsRoute;
