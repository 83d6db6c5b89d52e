import type { Attachment } from '@hourkin/domain/api/media';
import type { TFunction } from 'i18next';

/** The accessible name of `image`, which is one of `images`. */
export const getImageLabel = (t: TFunction, images: Attachment[], image: Attachment): string => {
  const values = { position: images.indexOf(image) + 1, total: images.length };
  return image.description
    ? t('media.image.describedLabel', { ...values, description: image.description })
    : t('media.image.label', values);
};
