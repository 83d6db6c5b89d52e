import { IMAGE_DESCRIPTION_MAX_LENGTH } from '@hourkin/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormContext } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressArea } from '@/components/ui/PressArea';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { AttachmentController } from '@/hooks/media/useAttachments';
import { formatFileSize } from '@/lib/format/fileSize';
import type { DraftAttachment } from '@/lib/media/draftAttachments';
import { AttachmentThumbnail } from './AttachmentThumbnail';

interface AttachmentRowProps {
  attachment: DraftAttachment;
  controller: AttachmentController;
}

export const AttachmentRow = ({ attachment, controller }: AttachmentRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isDescribing, setIsDescribing] = useState(false);
  const { file_name: name, description } = attachment;
  const isImage = attachment.kind === 'image';
  const upload = controller.uploadStates[attachment.id];
  const borderColor = upload?.status === 'failed' ? colors.danger : colors.line;

  const handleDescriptionChange = (text: string) =>
    controller.setDescription(
      attachment,
      [...text].slice(0, IMAGE_DESCRIPTION_MAX_LENGTH).join(''),
    );

  return (
    <Stack gap="xs" style={[styles.container, { backgroundColor: colors.card, borderColor }]}>
      <Row gap="xs">
        <PressArea
          onPress={isImage ? () => setIsDescribing(!isDescribing) : undefined}
          style={styles.summary}
        >
          <AttachmentThumbnail attachment={attachment} />
          <Stack gap="none" flex={1}>
            <Text variant="secondaryStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text
              variant="secondary"
              color={isImage && !description ? 'brand' : 'muted'}
              numberOfLines={2}
            >
              {isImage
                ? description || t('media.description.add')
                : formatFileSize(attachment.bytes)}
            </Text>
          </Stack>
        </PressArea>
        {upload?.status === 'uploading' && (
          <Stack style={styles.progress}>
            <ProgressBar progress={upload.progress} label={t('media.uploading', { name })} />
          </Stack>
        )}
        {upload?.status === 'uploaded' && (
          <View accessible role="img" aria-label={t('media.uploaded')}>
            <Icon name="checkmark-circle" color="success" />
          </View>
        )}
        <IconButton
          icon="close"
          color="muted"
          label={t('media.removeFile', { name })}
          onPress={() => controller.removeAttachment(attachment)}
        />
      </Row>
      {upload?.status === 'failed' && (
        <Row style={styles.section}>
          <Stack flex={1}>
            <FormError message={t('media.uploadFailed', { reason: upload.message })} />
          </Stack>
          <Button
            isCompact
            variant="secondary"
            label={t('media.retry')}
            aria-label={t('media.retryFile', { name })}
            onPress={() => controller.retryUpload(attachment)}
          />
        </Row>
      )}
      {isDescribing && (
        <Stack style={styles.section}>
          {/* Outside the composer's form, so that the return key does not publish the post. */}
          <FormContext value={null}>
            <TextField
              autoFocus
              label={t('media.description.label')}
              hint={t('media.description.hint')}
              value={description}
              maxLength={IMAGE_DESCRIPTION_MAX_LENGTH}
              onChange={handleDescriptionChange}
              onSubmitEditing={() => setIsDescribing(false)}
              trailing={
                <IconButton
                  icon="checkmark"
                  color="brand"
                  label={t('media.description.done')}
                  onPress={() => setIsDescribing(false)}
                />
              }
            />
          </FormContext>
        </Stack>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  container: { padding: spacing.sm, borderWidth: 1, borderRadius: radii.card },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.button,
  },
  progress: { width: '18%' },
  section: { padding: spacing.xs },
});
