import type { Reply } from '@hourkin/domain/api/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { formatTimeAgo } from '@/lib/format/dates';
import { PostText } from './PostText';
import { ReplySheets, type ReplySheetName } from './ReplySheets';

interface ReplyRowProps {
  reply: Reply;
}

export const ReplyRow = ({ reply }: ReplyRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheets = useActiveSheet<ReplySheetName>();
  const [sheetsReplyId, setSheetsReplyId] = useState<string | null>(null);
  const name = reply.author.display_name;

  const openMenu = () => {
    setSheetsReplyId(reply.id);
    sheets.openSheet('menu');
  };

  return (
    <View>
      <Row gap="xs" align="flex-start">
        <Touchable href={`/members/${reply.author_id}`} aria-label={name} style={styles.avatar}>
          <Avatar member={reply.author} />
        </Touchable>
        <Stack gap="xs" flex={1} style={[styles.bubble, { backgroundColor: colors.well }]}>
          <Row isWrapping align="baseline" style={styles.byline}>
            <Text variant="secondaryStrong">{name}</Text>
            <Text variant="caption" color="muted">
              {formatTimeAgo(reply.created_at)}
            </Text>
          </Row>
          <PostText text={{ body: reply.body, mentions: [] }} />
          <View style={styles.menu}>
            <IconButton
              icon="ellipsis-horizontal"
              color="muted"
              label={t('feed.replies.openMenu', { name })}
              onPress={openMenu}
            />
          </View>
        </Stack>
      </Row>
      {sheetsReplyId === reply.id && <ReplySheets reply={reply} sheets={sheets} />}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { marginLeft: -spacing.xs, padding: spacing.xs, borderRadius: radii.pill },
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderTopLeftRadius: radii.tag,
  },
  byline: { rowGap: 0, paddingRight: spacing.xxxl },
  menu: { position: 'absolute', top: 0, right: spacing.xs },
});
