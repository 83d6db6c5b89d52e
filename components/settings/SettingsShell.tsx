import { communityRoutes } from '@hourkin/domain/api/communities';
import type { ReactNode } from 'react';
import { SideRail } from '@/components/navigation/SideRail';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { CurrentCommunityContext } from '@/contexts/AccountContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useQuery } from '@/hooks/useQuery';
import { useSessionStore } from '@/lib/stores/session';

interface SettingsShellProps {
  children: ReactNode;
}

/** Keeps the selected community's tabs beside the settings, which also open without a community. */
export const SettingsShell = ({ children }: SettingsShellProps) => {
  const id = useSessionStore((state) => state.selectedCommunityId);
  const isDesktop = useLayoutSize() === 'desktop';
  const query = useQuery(communityRoutes.getCommunity, id && isDesktop ? { params: { id } } : null);
  return (
    <Row gap="none" align="stretch" flex={1}>
      {query.data && !query.isNotFound && (
        <CurrentCommunityContext value={query.data}>
          <SideRail />
        </CurrentCommunityContext>
      )}
      <Stack flex={1}>{children}</Stack>
    </Row>
  );
};
