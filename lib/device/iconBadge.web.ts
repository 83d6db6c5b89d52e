import type { NotificationPermission } from '@/lib/pushGateway';

/** Only an installed web app has an icon, so an ordinary tab never needs the permission. */
const needsPermission = (): boolean =>
  'Notification' in window && window.matchMedia('(display-mode: standalone)').matches;

export const getNotificationPermission = async (): Promise<NotificationPermission> => {
  if (!needsPermission()) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
};

export const requestNotificationPermission = async (): Promise<void> => {
  if (needsPermission()) await Notification.requestPermission();
};

/** Has no effect without permission, or in a browser that lacks the Badging API. */
export const setIconBadge = async (count: number): Promise<void> => {
  if ('setAppBadge' in navigator) await navigator.setAppBadge(count).catch(() => undefined);
};
