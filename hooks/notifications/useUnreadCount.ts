import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { useQuery } from '@/hooks/useQuery';

/** The server's count across all of the user's communities. It needs no permission or gateway. */
export const useUnreadCount = (): number => {
  const { data } = useQuery(notificationRoutes.listNotifications, { query: { limit: 1 } });
  return data?.unread_count ?? 0;
};
