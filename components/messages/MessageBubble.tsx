import type { Message } from '@hourkin/domain/api/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatRelativeDateTime } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';

interface MessageBubbleProps {
  message: Message;
}

export const MessageBubble = ({ message }: MessageBubbleProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = message.author_id === useCurrentUser().id;
  const time = formatRelativeDateTime(message.created_at);

  return (
    <Row align="flex-end" style={isOwn ? styles.ownRow : styles.incomingRow}>
      {!isOwn && <Avatar member={message.author} size={28} />}
      <Stack gap="xs" flex={1} align={isOwn ? 'flex-end' : 'flex-start'}>
        <Text variant="caption" color="muted" style={styles.byline}>
          {isOwn
            ? t('messages.ownByline', { time })
            : t('messages.byline', { time, name: getFirstName(message.author.display_name) })}
        </Text>
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.incomingBubble,
            { backgroundColor: isOwn ? colors.brand : colors.well },
          ]}
        >
          <Text selectable color={isOwn ? 'onBrand' : 'text'}>
            {message.body}
          </Text>
        </View>
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  ownRow: { paddingLeft: '18%' },
  incomingRow: { paddingRight: '10%' },
  byline: { paddingHorizontal: spacing.sm },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  incomingBubble: { borderBottomLeftRadius: spacing.xs },
});
