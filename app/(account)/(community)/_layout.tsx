import { CommunityGuard } from '@/components/communities/CommunityGuard';
import { CommunityShell } from '@/components/communities/CommunityShell';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const CommunityLayout = () => (
  <CommunityGuard>
    <CommunityShell>
      <ScreenStack screenLayout={renderLocalizedScreen} />
    </CommunityShell>
  </CommunityGuard>
);

export default CommunityLayout;
