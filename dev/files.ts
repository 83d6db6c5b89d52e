import { mediaRoutes, type Upload } from '@hourkin/domain/api/media';
import {
  DOCUMENT_MIME_TYPES,
  IMAGE_MIME_TYPES,
  type DocumentExtension,
  type ImageExtension,
} from '@hourkin/domain/media';
import sharp from 'sharp';
import type { UserClient } from './apiClient';
import { buildPdf, OFFICE_FILES } from './files/documents';
import { buildIllustrationSvg, type IllustrationName } from './files/illustrations';

/** Has the shape that Playwright's `setFiles` takes. */
export interface GeneratedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A valid PDF, padded to exactly `bytes` when that is given. */
export const createPdf = ({ name = 'Minutes.pdf', bytes = 0 } = {}): GeneratedFile => ({
  name,
  mimeType: DOCUMENT_MIME_TYPES.pdf,
  buffer: buildPdf(name, Math.max(0, bytes - buildPdf(name).length)),
});

export const createDocument = (
  extension: DocumentExtension,
  name = `Minutes.${extension}`,
): GeneratedFile => ({
  name,
  mimeType: DOCUMENT_MIME_TYPES[extension],
  buffer: extension === 'pdf' ? buildPdf(name) : Buffer.from(OFFICE_FILES[extension]),
});

interface ImageOptions {
  extension?: ImageExtension;
  name?: string;
  width?: number;
  height?: number;
  color?: string;
}

/** An image of one colour. */
export const createImage = async ({
  extension = 'jpg',
  name = `Photo.${extension}`,
  width = 640,
  height = 480,
  color = '#3F7D5C',
}: ImageOptions = {}): Promise<GeneratedFile> => ({
  name,
  mimeType: IMAGE_MIME_TYPES[extension],
  buffer: await sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(extension === 'jpg' ? 'jpeg' : extension)
    .toBuffer(),
});

/** The `ftyp` box that identifies a HEIC file, without image data. */
export const createHeicHeader = (name: string): GeneratedFile => ({
  name,
  mimeType: IMAGE_MIME_TYPES.jpg,
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
});

/** A 1600 × 1200 JPEG for the sample feed. */
export const createIllustration = async (name: IllustrationName): Promise<GeneratedFile> => ({
  name: `${name}.jpg`,
  mimeType: IMAGE_MIME_TYPES.jpg,
  buffer: await sharp(Buffer.from(buildIllustrationSvg(name)))
    .jpeg({ quality: 95 })
    .toBuffer(),
});

export const uploadFile = (
  client: Pick<UserClient, 'call'>,
  { name, mimeType, buffer }: GeneratedFile,
): Promise<Upload> => {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  return client.call(mediaRoutes.uploadFile, { body });
};
