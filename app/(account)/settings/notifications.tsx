import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NotificationSettingsRoute = () => {
  const { NotificationSettingsScreen } = useAccountScreens();
  return <NotificationSettingsScreen />;
};

export default NotificationSettingsRoute;
