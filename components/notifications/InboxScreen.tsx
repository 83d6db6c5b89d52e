import { notificationRoutes, type InboxNotification } from '@hourkin/domain/api/notifications';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListScreen } from '@/components/navigation/ListScreen';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/CardSlice';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';
import { useErrorToast } from '@/hooks/useErrorToast';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { sendCommand } from '@/lib/api/commands';
import { formatRelativeDate } from '@/lib/format/dates';
import { NotificationRow } from './NotificationRow';
import { PermissionCallout } from './PermissionCallout';

interface DayGroupItemProps {
  notification: InboxNotification;
  previous?: InboxNotification;
  next?: InboxNotification;
}

const DayGroupItem = ({ notification, previous, next }: DayGroupItemProps) => {
  const isFirst = !previous || !isSameDay(previous.created_at, notification.created_at);
  const isLast = !next || !isSameDay(next.created_at, notification.created_at);

  return (
    <>
      {isFirst && (
        <View style={[styles.dayLabel, previous && styles.laterDayLabel]}>
          <TileLabel label={formatRelativeDate(notification.created_at)} />
        </View>
      )}
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <NotificationRow notification={notification} />
      </CardSlice>
    </>
  );
};

export const InboxScreen = () => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const query = usePagedQuery(notificationRoutes.listNotifications, {});
  const unreadCount = useUnreadCount();
  const notifications = query.data ?? [];

  const markAllRead = () =>
    sendCommand(notificationRoutes.markAllNotificationsRead, {}).catch(showErrorToast);

  return (
    <ListScreen
      kind="detail"
      title={t('notifications.inbox')}
      query={query}
      separator="none"
      renderItem={({ item, index }) => (
        <DayGroupItem
          notification={item}
          previous={notifications[index - 1]}
          next={notifications[index + 1]}
        />
      )}
      headerAction={
        <IconButton
          icon="options-outline"
          href="/settings/notifications"
          label={t('notifications.settings.title')}
        />
      }
      header={
        unreadCount > 0 && (
          <>
            <PermissionCallout isHiddenWhenDenied />
            <Row justify="space-between" isWrapping>
              <Text variant="secondaryStrong" color="accentText">
                {t('notifications.unreadCount', { count: unreadCount })}
              </Text>
              <Button
                variant="secondary"
                isCompact
                icon="checkmark-done-outline"
                label={t('notifications.markAllRead')}
                onPress={markAllRead}
              />
            </Row>
          </>
        )
      }
      empty={{
        icon: 'notifications-outline',
        title: t('notifications.empty.title'),
        message: t('notifications.empty.message'),
        action: { label: t('notifications.empty.action'), href: '/requests' },
      }}
    />
  );
};

const styles = StyleSheet.create({
  dayLabel: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  laterDayLabel: { paddingTop: spacing.xxl },
});
