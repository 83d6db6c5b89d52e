import {
  getPermissionsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
} from 'expo-notifications';
import type { NotificationPermission } from '@/lib/pushGateway';

export const getNotificationPermission = async (): Promise<NotificationPermission> => {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports the status "denied" before the first prompt too.
  return canAskAgain ? 'undetermined' : 'denied';
};

export const requestNotificationPermission = async (): Promise<void> => {
  await requestPermissionsAsync();
};

/** Has no effect without permission, or on a launcher that shows no counts. */
export const setIconBadge = async (count: number): Promise<void> => {
  await setBadgeCountAsync(count).catch(() => false);
};
