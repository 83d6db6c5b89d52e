import { GuestGuard } from '@/components/auth/GuestGuard';
import { SignUpScreen } from '@/components/auth/SignUpScreen';

const SignUpRoute = () => (
  <GuestGuard>
    <SignUpScreen />
  </GuestGuard>
);

export default SignUpRoute;
