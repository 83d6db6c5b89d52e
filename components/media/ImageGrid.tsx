import type { Attachment } from '@hourkin/domain/api/media';
import { IMAGE_MIME_TYPES } from '@hourkin/domain/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getAspectRatio, getImageSource } from '@/lib/media/imageSources';
import { getImageLabel } from './imageLabel';
import { ImageViewer } from './ImageViewer';

interface ImageGridProps {
  /** A post's attachments of kind `image`. */
  images: Attachment[];
}

interface GridLayout {
  aspectRatio: number;
  /** The direction in which the two groups follow each other. Their tiles run across it. */
  direction: 'row' | 'column';
  firstGroupSize: number;
  /** The size of the first group relative to the second. */
  firstGroupFlex: number;
}

const LAYOUTS_BY_COUNT: Record<number, GridLayout> = {
  2: { aspectRatio: 16 / 9, direction: 'row', firstGroupSize: 1, firstGroupFlex: 1 },
  3: { aspectRatio: 3 / 2, direction: 'row', firstGroupSize: 1, firstGroupFlex: 2 },
  4: { aspectRatio: 4 / 3, direction: 'column', firstGroupSize: 2, firstGroupFlex: 1 },
  5: { aspectRatio: 4 / 3, direction: 'column', firstGroupSize: 2, firstGroupFlex: 1.5 },
  6: { aspectRatio: 3 / 2, direction: 'column', firstGroupSize: 3, firstGroupFlex: 1 },
};

const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2.4;
const TILE_GAP = 3;

const getSingleImageLayout = (image: Attachment): GridLayout => ({
  aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, getAspectRatio(image))),
  direction: 'row',
  firstGroupSize: 1,
  firstGroupFlex: 1,
});

/** Opens the viewer itself, so it must not be placed inside another pressable. */
export const ImageGrid = ({ images }: ImageGridProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // An id, unlike an index, matches nothing after a list recycles the grid for another post.
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const openIndex = images.findIndex((image) => image.id === openImageId);

  const [firstImage] = images;
  if (!firstImage) return null;
  const { aspectRatio, direction, firstGroupSize, firstGroupFlex } =
    LAYOUTS_BY_COUNT[images.length] ?? getSingleImageLayout(firstImage);

  const renderTile = (image: Attachment, index: number) => (
    <Touchable
      key={index}
      aria-label={getImageLabel(t, images, image)}
      onPress={() => setOpenImageId(image.id)}
      style={[styles.tile, { backgroundColor: colors.well }]}
    >
      <Image
        source={getImageSource(image, 'feed')}
        placeholder={image.placeholder ? { uri: image.placeholder } : null}
        placeholderContentFit="cover"
        recyclingKey={image.id}
        accessibilityLabel=""
        style={styles.image}
      />
      {image.mime === IMAGE_MIME_TYPES.gif && <Tag label={t('media.image.animated')} />}
    </Touchable>
  );

  const renderGroup = (group: Attachment[], flex: number) =>
    group.length > 0 && (
      <View style={{ flex, gap: TILE_GAP, flexDirection: direction === 'row' ? 'column' : 'row' }}>
        {group.map(renderTile)}
      </View>
    );

  return (
    <View>
      <View style={[styles.grid, { aspectRatio, flexDirection: direction }]}>
        {renderGroup(images.slice(0, firstGroupSize), firstGroupFlex)}
        {renderGroup(images.slice(firstGroupSize), 1)}
      </View>
      {openIndex >= 0 && (
        <ImageViewer
          images={images}
          initialIndex={openIndex}
          onClose={() => setOpenImageId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { width: '100%', gap: TILE_GAP, borderRadius: radii.button, overflow: 'hidden' },
  // The grid clips its tiles, so the focus ring is drawn inside the tile and above its image.
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: spacing.sm,
    outlineOffset: -4,
  },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: -1 },
});
