import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

export const InboxButton = () => {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      href="/inbox"
      badgeCount={count}
      label={count > 0 ? t('notifications.inboxWithUnread', { count }) : t('notifications.inbox')}
    />
  );
};
