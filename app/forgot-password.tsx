import { useLocalSearchParams } from 'expo-router';
import { EmailCodeScreen } from '@/components/auth/EmailCodeScreen';

const ForgotPasswordRoute = () => {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <EmailCodeScreen intent="reset" initialEmail={email} />;
};

export default ForgotPasswordRoute;
