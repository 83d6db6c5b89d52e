import type { DocumentExtension } from '@hourkin/domain/media';

export const FILE_HEADER_LENGTH = 12;

/** Each pattern matches a file's header, read as Latin-1 text. */
const SIGNATURES = [
  { format: 'jpg', pattern: /^\xff\xd8\xff/ },
  { format: 'png', pattern: /^\x89PNG/ },
  { format: 'gif', pattern: /^GIF8/ },
  { format: 'webp', pattern: /^RIFF.{4}WEBP/s },
  { format: 'heic', pattern: /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s },
  { format: 'avif', pattern: /^.{4}ftypavif/s },
  { format: 'pdf', pattern: /^(\xef\xbb\xbf)?%PDF/ },
  { format: 'zip', pattern: /^PK/ },
  { format: 'cfb', pattern: /^\xd0\xcf/ },
] as const;
export type FileFormat = (typeof SIGNATURES)[number]['format'];

export const DOCUMENT_FORMATS: Record<DocumentExtension, FileFormat> = {
  pdf: 'pdf',
  doc: 'cfb',
  xls: 'cfb',
  ppt: 'cfb',
  docx: 'zip',
  xlsx: 'zip',
  pptx: 'zip',
  odt: 'zip',
  ods: 'zip',
  odp: 'zip',
};

export const detectFileFormat = (header: Uint8Array): FileFormat | 'unknown' => {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(({ pattern }) => pattern.test(text))?.format ?? 'unknown';
};
