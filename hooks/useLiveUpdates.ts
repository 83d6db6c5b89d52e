import { useEffect } from 'react';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useDeviceNotifications } from '@/hooks/notifications/useDeviceNotifications';
import { startLiveUpdates } from '@/lib/live/liveUpdates';
import { useSessionStore } from '@/lib/stores/session';

/** Follows the current community's stream and the user's notifications while the caller is mounted. */
export const useLiveUpdates = (): void => {
  const communityId = useCurrentCommunity().id;
  const token = useSessionStore((state) => state.token);
  useDeviceNotifications();

  useEffect(() => (token ? startLiveUpdates(communityId, token) : undefined), [communityId, token]);
};
