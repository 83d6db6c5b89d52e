import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { PushGatewayContext } from '@/contexts/PushGatewayContext';
import { getNotificationPermission, requestNotificationPermission } from '@/lib/device/iconBadge';
import type { NotificationPermission, PushGateway } from '@/lib/pushGateway';

const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

const refreshPermission = async (gateway: PushGateway | null): Promise<void> => {
  const permission = await (gateway ? gateway.permissionState() : getNotificationPermission());
  usePermissionStore.setState({ permission });
};

/** `permission` is undefined until it is read. It follows changes made in the system's settings. */
export const useNotificationPermission = () => {
  const gateway = use(PushGatewayContext);
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    void refreshPermission(gateway);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission(gateway);
    });
    return () => subscription.remove();
  }, [gateway]);

  const requestPermission = async (): Promise<void> => {
    await (gateway ? gateway.register() : requestNotificationPermission());
    await refreshPermission(gateway);
  };

  return { permission, requestPermission };
};
