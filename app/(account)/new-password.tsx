import { useLocalSearchParams } from 'expo-router';
import { NewPasswordScreen } from '@/components/auth/NewPasswordScreen';

const NewPasswordRoute = () => {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <NewPasswordScreen wasRevoked={reason === 'revoked'} />;
};

export default NewPasswordRoute;
