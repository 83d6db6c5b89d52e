import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NewPasswordRoute = () => {
  const { NewPasswordScreen } = useAccountScreens();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <NewPasswordScreen wasRevoked={reason === 'revoked'} />;
};

export default NewPasswordRoute;
