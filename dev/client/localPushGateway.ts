import { getNotificationPermission, requestNotificationPermission } from '@/lib/device/iconBadge';
import { subscribeToChanges } from '@/lib/live/subscriptions';
import type { PushGateway } from '@/lib/pushGateway';

/** Raises a push message for each notification on the stream, so it reaches only an open app. */
export const localPushGateway: PushGateway = {
  register: async () => {
    await requestNotificationPermission();
    return null;
  },
  onMessage: (handler) =>
    subscribeToChanges((change) => {
      if (change.kind === 'notification') handler(change);
    }),
  permissionState: getNotificationPermission,
};
