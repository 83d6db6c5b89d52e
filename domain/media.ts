import * as v from 'valibot';

export const FileKindSchema = v.picklist(['image', 'document']);
export type FileKind = v.InferOutput<typeof FileKindSchema>;

export const FILE_MAX_MEGABYTES = 10;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;
export const ATTACHMENT_LIMITS: Record<FileKind, number> = { image: 6, document: 3 };
export const IMAGE_DESCRIPTION_MAX_LENGTH = 300;
export const UNATTACHED_UPLOAD_LIFETIME_DAYS = 7;
const FILE_STEM_MAX_LENGTH = 200;

export const IMAGE_MIME_TYPES = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
} as const;
export type ImageExtension = keyof typeof IMAGE_MIME_TYPES;

export const DOCUMENT_MIME_TYPES = {
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ppt: 'application/vnd.ms-powerpoint',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  odp: 'application/vnd.oasis.opendocument.presentation',
} as const;
export type DocumentExtension = keyof typeof DOCUMENT_MIME_TYPES;

export type FileExtension = ImageExtension | DocumentExtension;
const MIME_TYPES: Record<FileExtension, string> = { ...IMAGE_MIME_TYPES, ...DOCUMENT_MIME_TYPES };

export const isImageExtension = (extension: string): extension is ImageExtension =>
  Object.hasOwn(IMAGE_MIME_TYPES, extension);

export const isDocumentExtension = (extension: string): extension is DocumentExtension =>
  Object.hasOwn(DOCUMENT_MIME_TYPES, extension);

export const isFileExtension = (extension: string): extension is FileExtension =>
  isImageExtension(extension) || isDocumentExtension(extension);

const EXTENSION_PATTERN = /\.([^.]+)$/;

/** The lower-case text after the last dot of `fileName`; empty when it has none. */
export const getFileExtension = (fileName: string): string =>
  EXTENSION_PATTERN.exec(fileName.trim())?.[1]?.toLowerCase() ?? '';

/** Control characters, path separators, and the bidi overrides that can disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}/\\\u202A-\u202E\u2066-\u2069]/gu;

const normalizeFileName = (fileName: string, extension: FileExtension): string => {
  const name = fileName.normalize('NFC').replace(UNSAFE_NAME_CHARACTERS, '').trim();
  const nameExtension = getFileExtension(name);
  const isKnown = isFileExtension(nameExtension);
  const hasExtension = isKnown || ['heic', 'heif', 'avif'].includes(nameExtension);
  const stem = hasExtension ? name.replace(EXTENSION_PATTERN, '') : name;
  const isMatching = isKnown && MIME_TYPES[nameExtension] === MIME_TYPES[extension];
  const suffix = isMatching ? name.slice(stem.length) : `.${extension}`;
  return [...stem].slice(0, FILE_STEM_MAX_LENGTH).join('') + suffix;
};

export const FileDetailsSchema = v.object({
  kind: FileKindSchema,
  file_name: v.string(),
  bytes: v.number(),
  mime: v.string(),
});
export type FileDetails = v.InferOutput<typeof FileDetailsSchema>;

/** `extension` is the type of the content. It replaces an extension of `fileName` that differs. */
export const buildFileDetails = (
  fileName: string,
  extension: FileExtension,
  bytes: number,
): FileDetails => ({
  kind: isImageExtension(extension) ? 'image' : 'document',
  file_name: normalizeFileName(fileName, extension),
  bytes,
  mime: MIME_TYPES[extension],
});

export const countFiles = (files: readonly { kind: FileKind }[], kind: FileKind): number =>
  files.filter((file) => file.kind === kind).length;
