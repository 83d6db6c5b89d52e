import type { Attachment } from '@hourkin/domain/api/media';
import type { ImageSource } from 'expo-image';

/** The cache key outlives the signed URL, so a phone keeps its copy when the link is renewed. */
export const getImageSource = (image: Attachment, variant: 'full' | 'feed'): ImageSource => ({
  uri: variant === 'full' ? image.url : (image.feed_url ?? undefined),
  cacheKey: `${image.storage_key}.${variant}`,
});

export const getAspectRatio = ({ width, height }: Attachment): number =>
  width && height ? width / height : 1;
