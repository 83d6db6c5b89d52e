import { notificationRoutes, type InboxNotification } from '@hourkin/domain/api/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { sendCommand } from '@/lib/api/commands';
import { formatTime } from '@/lib/format/dates';
import { formatSignedHoursWithUnit } from '@/lib/format/hours';
import { selectCommunity } from '@/lib/stores/session';
import { formatNotificationTitle, getNotificationHref } from './notificationContent';
import { NotificationPicture } from './NotificationPicture';

interface NotificationRowProps {
  notification: InboxNotification;
}

export const NotificationRow = ({ notification }: NotificationRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const community = useCurrentCommunity();
  const { id, community_id, subject_title, minutes } = notification;
  const isUnread = notification.read_at === null;
  const time = formatTime(notification.created_at);

  const handleOpen = () => {
    selectCommunity(community_id);
    if (!isUnread) return;
    // Offline, the subject still opens from the cache and the notification stays unread.
    sendCommand(notificationRoutes.markNotificationRead, { params: { id } }).catch(() => undefined);
  };

  return (
    <ListRow
      href={getNotificationHref(notification)}
      onPress={handleOpen}
      leading={<NotificationPicture notification={notification} />}
      title={formatNotificationTitle(notification)}
      isTitleStrong={isUnread}
      isCompact
      subtitle={
        <Row isWrapping style={styles.details}>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subject_title
              ? t('notifications.timeAndSubject', { subject: subject_title, time })
              : time}
          </Text>
          {minutes !== null && (
            <Tag
              tone={minutes > 0 ? 'success' : 'neutral'}
              label={formatSignedHoursWithUnit(minutes)}
            />
          )}
          {community_id !== community.id && <Tag label={notification.community_name} />}
        </Row>
      }
      trailing={
        isUnread && (
          <View
            accessible
            role="img"
            aria-label={t('notifications.unread')}
            style={[styles.unreadDot, { backgroundColor: colors.accent }]}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  details: { paddingTop: 2, rowGap: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
