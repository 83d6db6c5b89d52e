import {
  buildFileDetails,
  FILE_MAX_BYTES,
  FILE_MAX_MEGABYTES,
  getFileExtension,
  isDocumentExtension,
  isImageExtension,
  type FileDetails,
  type FileExtension,
} from '@hourkin/domain/media';
import { ApiError } from '@/lib/api/errors';
import { convertToJpeg } from '@/lib/device/convertToJpeg';
import { readFileSample, writeLocalFile } from '@/lib/device/localFiles';
import type { PickedFile } from '@/lib/device/pickFiles';
import { formatFileSize } from '@/lib/format/fileSize';
import { i18n } from '@/lib/i18n';
import { createRandomId } from '@/lib/randomId';
import {
  detectFileFormat,
  DOCUMENT_FORMATS,
  FILE_HEADER_LENGTH,
  type FileFormat,
} from './fileSignature';
import type { LocalFile } from './localFile';

const PHOTO_OPTIONS = { maxEdge: 2560, quality: 0.82 };
const UNCONVERTED_JPEG_MAX_BYTES = 1024 * 1024;

interface InspectedFile extends PickedFile {
  bytes: number;
  format: FileFormat | 'unknown';
}

const inspectFile = async ({ uri, name }: PickedFile): Promise<InspectedFile> => {
  try {
    const { bytes, header } = await readFileSample(uri, FILE_HEADER_LENGTH);
    return { uri, name, bytes, format: detectFileFormat(header) };
  } catch {
    throw new ApiError(400, 'file_unreadable', i18n.t('media.errors.unreadable', { name }));
  }
};

/** PNG and WebP keep their transparency unless they are too large. A GIF is never converted. */
const needsConversion = ({ format, bytes }: InspectedFile): boolean => {
  if (format === 'jpg') return bytes > UNCONVERTED_JPEG_MAX_BYTES;
  if (format === 'png' || format === 'webp') return bytes > FILE_MAX_BYTES;
  return format === 'heic' || format === 'avif';
};

const convertPhoto = async ({ uri, name, format }: InspectedFile): Promise<InspectedFile> => {
  try {
    return await inspectFile({ name, uri: await convertToJpeg(uri, PHOTO_OPTIONS) });
  } catch {
    const messageKey = format === 'heic' ? 'media.errors.heic' : 'media.errors.unreadable';
    throw new ApiError(415, 'file_not_converted', i18n.t(messageKey, { name }));
  }
};

const findAcceptedExtension = ({ name, format }: InspectedFile): FileExtension | null => {
  if (isImageExtension(format) || format === 'pdf') return format;
  const extension = getFileExtension(name);
  return isDocumentExtension(extension) && DOCUMENT_FORMATS[extension] === format
    ? extension
    : null;
};

interface PreparedFile extends FileDetails {
  uri: string;
}

/**
 * Shrinks a photo, then checks the size and type. Throws an ApiError with the status that the
 * server would give, and a message that names the file.
 */
export const prepareFile = async (pickedFile: PickedFile): Promise<PreparedFile> => {
  const original = await inspectFile(pickedFile);
  const file = needsConversion(original) ? await convertPhoto(original) : original;
  const { uri, name, bytes } = file;

  if (bytes > FILE_MAX_BYTES) {
    const values = { name, size: formatFileSize(bytes), limit: FILE_MAX_MEGABYTES };
    throw new ApiError(413, 'upload_too_large', i18n.t('media.errors.tooLarge', values));
  }
  const extension = findAcceptedExtension(file);
  if (!extension) {
    throw new ApiError(415, 'upload_wrong_type', i18n.t('media.errors.wrongType', { name }));
  }
  return { uri, ...buildFileDetails(name, extension, bytes) };
};

export const storePreparedFile = async (
  userId: string,
  { uri, ...details }: PreparedFile,
): Promise<LocalFile> => {
  const file = { id: createRandomId(), user_id: userId, ...details };
  try {
    await writeLocalFile(file, uri);
  } catch {
    const message = i18n.t('media.errors.notStored', { name: file.file_name });
    throw new ApiError(400, 'file_not_stored', message);
  }
  return file;
};
