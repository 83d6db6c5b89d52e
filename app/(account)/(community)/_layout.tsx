import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const CommunityLayout = () => {
  const { CommunityGuard, CommunityShell } = useAccountScreens();
  return (
    <CommunityGuard>
      <CommunityShell>
        <ScreenStack screenLayout={renderLocalizedScreen} />
      </CommunityShell>
    </CommunityGuard>
  );
};

export default CommunityLayout;
