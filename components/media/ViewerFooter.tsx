import type { Attachment } from '@hourkin/domain/api/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ViewerFooterProps {
  images: Attachment[];
  index: number;
  onMove: (offset: 1 | -1) => void;
}

export const ViewerFooter = ({ images, index, onMove }: ViewerFooterProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activeImage = images[index];

  return (
    <Stack gap="md" style={styles.footer}>
      {/* Screen readers get the description from the image's label. */}
      <View aria-hidden style={styles.descriptions}>
        {images.map((image) => (
          <Text
            key={image.id}
            align="center"
            numberOfLines={8}
            style={[styles.description, { left: `${-100 * index}%` }]}
          >
            {image.description}
          </Text>
        ))}
      </View>
      {images.length > 1 && (
        <Row justify="center" gap="xl">
          <IconButton
            icon="chevron-back"
            variant="secondary"
            label={t('media.viewer.previous')}
            onPress={() => onMove(-1)}
          />
          <Row gap="sm">
            {images.map((image) => (
              <View
                key={image.id}
                style={[
                  styles.dot,
                  { backgroundColor: image === activeImage ? colors.accent : colors.edge },
                  image === activeImage && styles.activeDot,
                ]}
              />
            ))}
          </Row>
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            label={t('media.viewer.next')}
            onPress={() => onMove(1)}
          />
        </Row>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentColumn,
    padding: spacing.lg,
  },
  // One row holds every description, so its height is constant and a swipe never resizes the pager.
  descriptions: { flexDirection: 'row', overflow: 'hidden' },
  description: { flexShrink: 0, width: '100%' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  activeDot: { width: spacing.xl },
});
