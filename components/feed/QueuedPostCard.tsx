import { locateMentions } from '@hourkin/domain/mentions';
import { getPostType } from '@hourkin/domain/posts';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormError } from '@/components/form/FormError';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { getDocumentIcon } from '@/components/media/documentIcons';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { deleteQueuedPost, updateQueuedPost, type QueuedPost } from '@/lib/feed/outbox';
import { deliverOutbox, useDeliveryStore } from '@/lib/feed/outboxDelivery';
import type { DraftAttachment } from '@/lib/media/draftAttachments';
import { PostText } from './PostText';

interface QueuedPostCardProps {
  post: QueuedPost;
}

const STATUS_ICONS = {
  waiting: 'time-outline',
  sending: 'cloud-upload-outline',
  paused: 'create-outline',
  rejected: 'alert-circle-outline',
} as const;

const renderAttachment = (attachment: DraftAttachment) => {
  const { id, kind, file_name } = attachment;
  return kind === 'document' ? (
    <View key={id} style={styles.document}>
      <Chip icon={getDocumentIcon(file_name)} label={file_name} />
    </View>
  ) : (
    <View key={id} accessible role="img" aria-label={file_name}>
      <AttachmentThumbnail attachment={attachment} />
    </View>
  );
};

export const QueuedPostCard = ({ post }: QueuedPostCardProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { openSheet, getSheetProps } = useActiveSheet<'discard'>();
  const isSending = useDeliveryStore((state) => state.sendingPostId === post.id);
  const status = isSending ? 'sending' : post.status;
  const { body, mentions, attachments } = post.draft;
  const type = getPostType(post.draft.subject);
  const buttonProps = { isCompact: true, isDisabled: isSending };

  const sendPost = async () => {
    await updateQueuedPost(post, { status: 'waiting' });
    await deliverOutbox(post.user_id);
  };

  const editPost = async () => {
    await updateQueuedPost(post, { status: 'paused' });
    router.push(`/posts/queued/${post.id}`);
  };

  return (
    <View>
      <Card style={[styles.card, { borderColor: colors.accent }]}>
        <Row gap="md">
          <IconBox icon={STATUS_ICONS[status]} tone="accent" size={40} />
          <Stack gap="none" flex={1} role="status">
            <Text variant="bodyStrong">{t(`feed.outbox.statuses.${status}`)}</Text>
            {(status === 'waiting' || status === 'paused') && (
              <Text variant="caption" color="muted">
                {t(`feed.outbox.${status}Hint`)}
              </Text>
            )}
          </Stack>
        </Row>
        {status === 'rejected' && <FormError message={post.error_message} />}
        {type !== 'message' && <Tag label={t(`feed.outbox.types.${type}`)} />}
        {body !== '' && (
          <PostText text={{ body, mentions: locateMentions(body, mentions) }} isFoldable />
        )}
        {attachments.length > 0 && <Row isWrapping>{attachments.map(renderAttachment)}</Row>}
        <Row isWrapping>
          {post.status !== 'waiting' && (
            <Button {...buttonProps} label={t('feed.outbox.send')} onPress={sendPost} />
          )}
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('feed.outbox.edit')}
            onPress={editPost}
          />
          <Button
            {...buttonProps}
            variant="ghost"
            label={t('feed.outbox.discard')}
            onPress={() => openSheet('discard')}
          />
        </Row>
      </Card>
      <ConfirmSheet
        {...getSheetProps('discard')}
        title={t('feed.outbox.discardTitle')}
        message={t('feed.outbox.discardMessage')}
        confirmLabel={t('feed.outbox.confirmDiscard')}
        isDestructive
        onConfirm={() => deleteQueuedPost(post)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed' },
  document: { maxWidth: '100%' },
});
