import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { getErrorMessage } from '@/lib/api/errors';
import type { LocalFile } from '@/lib/media/localFile';
import { pickPicture } from '@/lib/media/pictures';

interface PictureEditorProps {
  subject: 'avatar' | 'logo';
  preview: ReactNode;
  hasPicture: boolean;
  /** A rejection is shown below the picture. */
  onPick: (file: LocalFile) => unknown;
  onRemove: () => unknown;
}

export const PictureEditor = ({
  subject,
  preview,
  hasPicture,
  onPick,
  onRemove,
}: PictureEditorProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { openSheet, getSheetProps } = useActiveSheet<'remove'>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const replacePicture = async () => {
    setErrorMessage(undefined);
    try {
      const file = await pickPicture(user.id);
      if (file) await onPick(file);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <Stack>
      <Row gap="lg">
        {preview}
        <Row isWrapping gap="xs" flex={1}>
          <Button
            isCompact
            variant="secondary"
            label={t(`media.${subject}.${hasPicture ? 'change' : 'add'}`)}
            onPress={replacePicture}
          />
          {hasPicture && (
            <Button
              isCompact
              variant="ghost"
              label={t('media.remove')}
              aria-label={t(`media.${subject}.remove`)}
              onPress={() => openSheet('remove')}
            />
          )}
        </Row>
      </Row>
      <FormError message={errorMessage} />
      <ConfirmSheet
        {...getSheetProps('remove')}
        isDestructive
        title={t(`media.${subject}.removeTitle`)}
        message={t(`media.${subject}.removeMessage`)}
        confirmLabel={t(`media.${subject}.remove`)}
        onConfirm={onRemove}
      />
    </Stack>
  );
};

export const PICTURE_PREVIEW_SIZE = 80;
