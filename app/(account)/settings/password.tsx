import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const PasswordRoute = () => {
  const { PasswordScreen } = useAccountScreens();
  return <PasswordScreen />;
};

export default PasswordRoute;
