import { normalizeCode } from '@hourkin/domain/codes';
import { useLocalSearchParams } from 'expo-router';
import { SessionGuard } from '@/components/auth/SessionGuard';
import { GuestInvitationScreen } from '@/components/communities/GuestInvitationScreen';
import { InvitationScreen } from '@/components/communities/InvitationScreen';
import { useHasSession } from '@/lib/stores/session';

const JoinLinkRoute = () => {
  const code = normalizeCode(useLocalSearchParams<{ code: string }>().code);
  if (!useHasSession()) return <GuestInvitationScreen code={code} />;
  return (
    <SessionGuard>
      <InvitationScreen code={code} />
    </SessionGuard>
  );
};

export default JoinLinkRoute;
