import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ConfirmEmailRoute = () => {
  const { ConfirmEmailScreen } = useAccountScreens();
  return <ConfirmEmailScreen />;
};

export default ConfirmEmailRoute;
