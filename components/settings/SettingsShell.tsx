import type { ReactNode } from 'react';
import { CommunitySwitcher } from '@/components/communities/CommunitySwitcher';
import { SideRail } from '@/components/navigation/SideRail';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { CurrentCommunityContext } from '@/contexts/AccountContext';
import { useCommunities } from '@/hooks/communities/useCommunities';
import { useSessionStore } from '@/lib/stores/session';

interface SettingsShellProps {
  children: ReactNode;
}

/** Keeps the selected community's tabs beside the settings, which also open without a community. */
export const SettingsShell = ({ children }: SettingsShellProps) => {
  const selectedId = useSessionStore((state) => state.selectedCommunityId);
  const { data: communities = [] } = useCommunities();
  const community = communities.find(({ id }) => id === selectedId) ?? communities[0];
  return (
    <Row gap="none" align="stretch" flex={1}>
      {community && (
        <CurrentCommunityContext value={community}>
          <SideRail communitySwitcher={<CommunitySwitcher placement="rail" />} />
        </CurrentCommunityContext>
      )}
      <Stack flex={1}>{children}</Stack>
    </Row>
  );
};
