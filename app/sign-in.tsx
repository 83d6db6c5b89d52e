import { GuestGuard } from '@/components/auth/GuestGuard';
import { SignInScreen } from '@/components/auth/SignInScreen';

const SignInRoute = () => (
  <GuestGuard>
    <SignInScreen />
  </GuestGuard>
);

export default SignInRoute;
