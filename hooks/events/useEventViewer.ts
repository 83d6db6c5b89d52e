import type { EventViewer } from '@hourkin/domain/events';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';

export const useEventViewer = (): EventViewer => ({
  userId: useCurrentUser().id,
  role: useCurrentCommunity().role,
});
