import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CreateCommunityRoute = () => {
  const { CreateCommunityScreen } = useAccountScreens();
  return <CreateCommunityScreen />;
};

export default CreateCommunityRoute;
