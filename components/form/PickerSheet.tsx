import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';

interface PickerSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

/** Hosts an iOS wheel or calendar, which has no dialog of its own. */
export const PickerSheet = ({ onConfirm, onClose, ...sheetProps }: PickerSheetProps) => {
  const { t } = useTranslation();
  const handleDone = () => {
    onConfirm();
    onClose();
  };
  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={<Button label={t('form.done')} onPress={handleDone} />}
    />
  );
};
