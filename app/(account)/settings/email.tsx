import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ChangeEmailRoute = () => {
  const { ChangeEmailScreen } = useAccountScreens();
  return <ChangeEmailScreen />;
};

export default ChangeEmailRoute;
