import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { PickedFile } from '@/lib/device/pickFiles';

interface FileDropTargetProps {
  onFiles: (files: PickedFile[]) => void;
}

/** Web only. Takes files that are pasted or dropped anywhere on the page while its screen shows. */
export const FileDropTarget = ({ onFiles }: FileDropTargetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isFocused) return;

    const handleTransfer = (event: Event, transfer: DataTransfer | null) => {
      setIsDragging(false);
      const files = Array.from(transfer?.files ?? []);
      if (files.length === 0) return;
      event.preventDefault();
      onFiles(files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    };

    const handlePaste = (event: ClipboardEvent) => {
      // Office applications put a picture of the copied text beside the text itself.
      const types = event.clipboardData?.types ?? [];
      const isRichText = types.includes('text/plain') && types.includes('text/html');
      if (!isRichText) handleTransfer(event, event.clipboardData);
    };

    const handleDragOver = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    };

    const handleDragLeave = (event: DragEvent) => {
      if (event.relatedTarget === null) setIsDragging(false);
    };

    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('paste', handlePaste, options);
    document.addEventListener('dragover', handleDragOver, options);
    document.addEventListener('dragleave', handleDragLeave, options);
    document.addEventListener(
      'drop',
      (event) => handleTransfer(event, event.dataTransfer),
      options,
    );
    return () => controller.abort();
  }, [isFocused, onFiles]);

  if (!isDragging) return null;
  return (
    <Row
      justify="center"
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: colors.brandSoft, borderColor: colors.brand },
      ]}
    >
      <Icon name="cloud-upload-outline" size={24} color="brand" />
      <Text variant="bodyStrong" color="brand">
        {t('media.dropPrompt')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  overlay: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
});
