import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EditProfileRoute = () => {
  const { EditProfileScreen } = useAccountScreens();
  return <EditProfileScreen />;
};

export default EditProfileRoute;
