import { useEffect } from 'react';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { startLiveUpdates } from '@/lib/live/liveUpdates';
import { useSessionStore } from '@/lib/stores/session';

/** Follows the current community's stream while the caller is mounted. */
export const useLiveUpdates = (): void => {
  const communityId = useCurrentCommunity().id;
  const token = useSessionStore((state) => state.token);

  useEffect(() => (token ? startLiveUpdates(communityId, token) : undefined), [communityId, token]);
};
