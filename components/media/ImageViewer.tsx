import type { Attachment } from '@hourkin/domain/api/media';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { inkColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { ImagePager, type ImagePagerHandle } from './ImagePager';
import { ViewerFooter } from './ViewerFooter';

interface ImageViewerProps {
  images: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export const ImageViewer = ({ images, initialIndex, onClose }: ImageViewerProps) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  useCloseOnBlur(true, onClose);
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<ImagePagerHandle>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSeveralImages = images.length > 1;

  // The browser's Back button can change the tab without unmounting this screen.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  const handleIndexChange = (newIndex: number) => {
    setIndex(newIndex);
    setIsZoomed(false);
  };

  const showAdjacentImage = (offset: 1 | -1) =>
    pagerRef.current?.scrollToIndex((index + offset + images.length) % images.length);

  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.key === '+' || event.key === '=') setIsZoomed(true);
    if (event.key === '-') setIsZoomed(false);
    // The arrow keys scroll a zoomed image instead.
    if (!isZoomed && (event.key === 'ArrowLeft' || event.key === 'ArrowRight')) {
      event.preventDefault();
      showAdjacentImage(event.key === 'ArrowLeft' ? -1 : 1);
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('media.viewer.title')}
      onRequestClose={onClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        <View
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
          style={[
            styles.viewer,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
            { paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <IconButton icon="close" label={t('form.close')} onPress={onClose} />
            {hasSeveralImages && (
              <Text variant="secondaryStrong" aria-live="polite">
                {t('media.viewer.position', { position: index + 1, total: images.length })}
              </Text>
            )}
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </Row>
          <ImagePager
            ref={pagerRef}
            images={images}
            index={index}
            isZoomed={isZoomed}
            onIndexChange={handleIndexChange}
            onZoomChange={setIsZoomed}
          />
          <ViewerFooter images={images} index={index} onMove={showAdjacentImage} />
        </View>
      </ThemeProvider>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: inkColors.midnight, outlineStyle: 'solid', outlineWidth: 0 },
  header: { padding: spacing.md },
});
