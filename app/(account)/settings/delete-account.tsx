import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const DeleteAccountRoute = () => {
  const { DeleteAccountScreen } = useAccountScreens();
  return <DeleteAccountScreen />;
};

export default DeleteAccountRoute;
