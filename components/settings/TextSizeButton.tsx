import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TextSizeControl } from './TextSizeControl';

/** Offers the text size on the screens that come before Settings can be opened. */
export const TextSizeButton = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.textSize.label');
  return (
    <Row justify="center">
      <Button
        variant="ghost"
        isCompact
        icon="text-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextSizeControl />
      </Sheet>
    </Row>
  );
};
