import { SessionGuard } from '@/components/auth/SessionGuard';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const AccountLayout = () => (
  <SessionGuard>
    <ScreenStack />
  </SessionGuard>
);

export default AccountLayout;
