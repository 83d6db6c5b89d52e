import type { FileVariant } from '@hourkin/domain/api/media';
import type { ImageExtension } from '@hourkin/domain/media';
import sharp, { type GifOptions, type JpegOptions } from 'sharp';
import { ApiError } from '../errors';

/** Admits a 50-megapixel photo. The frames of an animation count together. */
const MAX_PIXEL_COUNT = 52_000_000;
const MAX_INPUT_EDGE = 16_000;
const FULL_EDGE = 4096;
const FEED_EDGE = 1200;
const AVATAR_EDGE = 288;
const PLACEHOLDER_EDGE = 16;
const ENCODING_TIMEOUT_SECONDS = 30;

/** To optimize its coding, libjpeg holds the whole image in memory, for a few percent in size. */
const ENCODER_OPTIONS: Partial<Record<ImageExtension, GifOptions | JpegOptions>> = {
  gif: { effort: 1 },
  jpg: { optimiseCoding: false },
};

/** The media type of every variant but `full`, which keeps the type of the upload. */
export const RESIZED_IMAGE_MIME_TYPE = 'image/webp';

// Each file is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

const fitInside = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

/** Reads only the header, so an oversize image is never decoded. */
const checkDimensions = async (inputPath: string): Promise<void> => {
  const metadata = await sharp(inputPath, { limitInputPixels: false }).metadata();
  const { width, height, pages = 1 } = metadata;
  if (width * height * pages > MAX_PIXEL_COUNT || Math.max(width, height) > MAX_INPUT_EDGE) {
    throw new ApiError(413, 'upload_image_dimensions', { field: 'file' });
  }
};

const encodeVariants = async (inputPath: string, extension: ImageExtension) => {
  await checkDimensions(inputPath);
  const paths: Record<FileVariant, string> = {
    full: `${inputPath}.full`,
    feed: `${inputPath}.feed`,
    avatar: `${inputPath}.avatar`,
  };

  // sharp writes no EXIF, XMP or IPTC metadata. Some cameras' JPEGs cause harmless warnings.
  const full = await sharp(inputPath, { animated: true, autoOrient: true, failOn: 'error' })
    .resize(fitInside(FULL_EDGE))
    .toFormat(extension === 'jpg' ? 'jpeg' : extension, ENCODER_OPTIONS[extension])
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .toFile(paths.full);
  await sharp(paths.full).resize(fitInside(FEED_EDGE)).webp({ effort: 2 }).toFile(paths.feed);
  await sharp(paths.feed).resize(AVATAR_EDGE, AVATAR_EDGE).webp().toFile(paths.avatar);
  const placeholder = await sharp(paths.feed)
    .resize(fitInside(PLACEHOLDER_EDGE))
    .blur()
    .webp({ quality: 40 })
    .toBuffer();

  return {
    paths,
    bytes: full.size,
    width: full.width,
    height: full.pageHeight ?? full.height,
    placeholder: `data:${RESIZED_IMAGE_MIME_TYPE};base64,${placeholder.toString('base64')}`,
  };
};

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Writes upright copies without metadata beside `inputPath`. Images are processed one at a time,
 * which bounds memory and leaves the thread pool free for other requests.
 */
export const processImage = async (inputPath: string, extension: ImageExtension) => {
  const result = queueTail.then(() => encodeVariants(inputPath, extension));
  queueTail = Promise.allSettled([result]);
  try {
    return await result;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(415, 'upload_image_damaged', { field: 'file', cause: error });
  }
};
