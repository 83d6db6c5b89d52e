import type { Attachment } from '@hourkin/domain/api/media';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { getImageSource } from '@/lib/media/imageSources';

interface ViewerImageProps {
  image: Attachment;
  isActive: boolean;
}

/** Shows the cached feed-size copy at once, and covers it with the full copy while active. */
export const ViewerImage = ({ image, isActive }: ViewerImageProps) => {
  const variants = isActive ? (['feed', 'full'] as const) : (['feed'] as const);
  return variants.map((variant) => (
    <Image
      key={variant}
      source={getImageSource(image, variant)}
      allowDownscaling={false}
      draggable={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  ));
};
