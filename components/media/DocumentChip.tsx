import type { Attachment } from '@hourkin/domain/api/media';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useErrorToast } from '@/hooks/useErrorToast';
import { usePendingPress } from '@/hooks/usePendingPress';
import { formatFileSize } from '@/lib/format/fileSize';
import { openDocument } from '@/lib/media/openDocument';
import { getDocumentIcon } from './documentIcons';

interface DocumentChipProps {
  attachment: Attachment;
}

export const DocumentChip = ({ attachment }: DocumentChipProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { file_name, bytes, url } = attachment;
  const { isPending, handlePress } = usePendingPress(() => openDocument(url).catch(showErrorToast));

  return (
    <Chip
      icon={isPending ? 'hourglass-outline' : getDocumentIcon(file_name)}
      label={t('media.documentLabel', { name: file_name, size: formatFileSize(bytes) })}
      onPress={handlePress}
    />
  );
};
