import { useLocalSearchParams } from 'expo-router';
import { EmailCodeScreen } from '@/components/auth/EmailCodeScreen';
import { MagicLinkScreen } from '@/components/auth/MagicLinkScreen';

const MagicLinkRoute = () => {
  const { email, code, intent } = useLocalSearchParams<{
    email?: string;
    code?: string;
    intent?: string;
  }>();
  if (email && code)
    return <MagicLinkScreen key={code} email={email} code={code} intentParam={intent} />;
  return <EmailCodeScreen intent="sign_in" initialEmail={email} />;
};

export default MagicLinkRoute;
