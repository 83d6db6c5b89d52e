import { normalizeCode } from '@hourkin/domain/codes';
import { useLocalSearchParams } from 'expo-router';
import { SessionGuard } from '@/components/auth/SessionGuard';
import { GuestInvitationScreen } from '@/components/communities/GuestInvitationScreen';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { useHasSession } from '@/lib/stores/session';

const SignedInInvitation = ({ code }: { code: string }) => {
  const { InvitationScreen } = useAccountScreens();
  return <InvitationScreen code={code} />;
};

const JoinLinkRoute = () => {
  const code = normalizeCode(useLocalSearchParams<{ code: string }>().code);
  if (!useHasSession()) return <GuestInvitationScreen code={code} />;
  return (
    <SessionGuard>
      <SignedInInvitation code={code} />
    </SessionGuard>
  );
};

export default JoinLinkRoute;
