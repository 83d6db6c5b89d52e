import { getFileExtension } from '@hourkin/domain/media';
import type { IconName } from '@/constants/icons';

export const getDocumentIcon = (fileName: string): IconName => {
  const extension = getFileExtension(fileName);
  if (['xls', 'xlsx', 'ods'].includes(extension)) return 'grid-outline';
  return ['ppt', 'pptx', 'odp'].includes(extension) ? 'easel-outline' : 'document-text-outline';
};
