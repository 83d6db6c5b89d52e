import {
  ATTACHMENT_LIMITS,
  countFiles,
  FILE_MAX_MEGABYTES,
  FileKindSchema,
} from '@hourkin/domain/media';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { AttachmentController } from '@/hooks/media/useAttachments';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { AttachmentRow } from './AttachmentRow';
import { FileDropTarget } from './FileDropTarget';

interface AttachmentEditorProps {
  /** The result of `useAttachments`. */
  controller: AttachmentController;
}

const KIND_ICONS = { image: 'image-outline', document: 'attach-outline' } as const;
const IS_WEB = Platform.OS === 'web';

export const AttachmentEditor = ({ controller }: AttachmentEditorProps) => {
  const { t } = useTranslation();
  const isDesktop = useLayoutSize() === 'desktop';
  const { attachments, rejections, isPreparing } = controller;

  return (
    <Stack gap="sm">
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} controller={controller} />
      ))}
      {isPreparing && (
        <Callout tone="neutral" icon="hourglass-outline" message={t('media.preparing')} />
      )}
      {rejections.map((message) => (
        <Callout key={message} tone="danger" message={message} />
      ))}
      <Row isWrapping>
        {FileKindSchema.options.map((kind) => (
          <Button
            key={kind}
            isCompact
            variant="secondary"
            icon={KIND_ICONS[kind]}
            label={t(`media.add.${kind}`)}
            isDisabled={countFiles(attachments, kind) >= ATTACHMENT_LIMITS[kind]}
            onPress={() => void controller.pickAttachments(kind)}
          />
        ))}
      </Row>
      <Stack gap="none">
        <Text variant="caption" color="muted">
          {t('media.limits', { ...ATTACHMENT_LIMITS, megabytes: FILE_MAX_MEGABYTES })}
        </Text>
        {IS_WEB && isDesktop && (
          <Text variant="caption" color="muted">
            {t('media.dropHint')}
          </Text>
        )}
      </Stack>
      {IS_WEB && <FileDropTarget onFiles={controller.addFiles} />}
    </Stack>
  );
};
