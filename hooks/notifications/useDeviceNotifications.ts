import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { use, useEffect } from 'react';
import { PushGatewayContext } from '@/contexts/PushGatewayContext';
import { sendCommand } from '@/lib/api/commands';
import { setIconBadge } from '@/lib/device/iconBadge';
import { scheduleRefetch } from '@/lib/live/refetchScheduler';
import type { PushGateway } from '@/lib/pushGateway';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadCount } from './useUnreadCount';

const registerDevice = async (gateway: PushGateway): Promise<void> => {
  // The stored permission may be outdated, and `register` must not prompt without a tap.
  if ((await gateway.permissionState()) !== 'granted') return;
  const token = await gateway.register();
  if (token) await sendCommand(notificationRoutes.savePushToken, { body: { push_token: token } });
};

/** Shows the unread count on the app's icon, and connects the push gateway if there is one. */
export const useDeviceNotifications = (): void => {
  const gateway = use(PushGatewayContext);
  const unreadCount = useUnreadCount();
  const isPermitted = useNotificationPermission().permission === 'granted';

  useEffect(() => gateway?.onMessage((message) => scheduleRefetch(message.kind)), [gateway]);

  useEffect(() => {
    // A failed registration is repeated at the next launch. The inbox does not depend on it.
    if (gateway && isPermitted) registerDevice(gateway).catch(() => undefined);
  }, [gateway, isPermitted]);

  useEffect(() => {
    if (isPermitted) void setIconBadge(unreadCount);
  }, [isPermitted, unreadCount]);

  // Signing out unmounts the caller.
  useEffect(() => () => void setIconBadge(0), []);
};
