import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/lib/api/errors';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error's message when it rejects. */
  onConfirm: () => unknown;
}

type ConfirmActionsProps = Omit<ConfirmSheetProps, 'isOpen' | 'title' | 'message' | 'children'>;

/** Unmounts with the sheet's content, so an error is gone when the sheet opens again. */
const ConfirmActions = ({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmActionsProps) => {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const handleConfirm = async () => {
    setErrorMessage(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <>
      <FormError message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel ?? t('form.cancel')} variant="ghost" onPress={onClose} />
    </>
  );
};

export const ConfirmSheet = ({
  isOpen,
  title,
  message,
  children,
  ...actionProps
}: ConfirmSheetProps) => (
  <Sheet
    isOpen={isOpen}
    onClose={actionProps.onClose}
    title={title}
    footer={<ConfirmActions {...actionProps} />}
  >
    <Text color="muted">{message}</Text>
    {children}
  </Sheet>
);
