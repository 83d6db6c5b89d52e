import { CommunityGuard } from '@/components/communities/CommunityGuard';
import { CommunityShell } from '@/components/communities/CommunityShell';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const CommunityLayout = () => (
  <CommunityGuard>
    <CommunityShell>
      <ScreenStack />
    </CommunityShell>
  </CommunityGuard>
);

export default CommunityLayout;
