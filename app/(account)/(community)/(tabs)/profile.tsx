import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ProfileRoute = () => {
  const { ProfileScreen } = useAccountScreens();
  return <ProfileScreen />;
};

export default ProfileRoute;
