import type { Attachment } from '@hourkin/domain/api/media';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { getImageLabel } from './imageLabel';
import { ZoomableImage } from './ZoomableImage';

export interface ImagePagerHandle {
  scrollToIndex: (index: number) => void;
}

interface ImagePagerProps {
  images: Attachment[];
  index: number;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  ref: Ref<ImagePagerHandle>;
}

export const ImagePager = ({
  images,
  index,
  isZoomed,
  onIndexChange,
  onZoomChange,
  ref,
}: ImagePagerProps) => {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  const scrollToIndex = (pageIndex: number) => {
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageSize.width, animated: false });
    onIndexChange(pageIndex);
  };
  useImperativeHandle(ref, () => ({ scrollToIndex }));

  const handleScroll = ({ contentOffset, layoutMeasurement }: NativeScrollEvent) => {
    const isResizing = Math.abs(layoutMeasurement.width - pageSize.width) > 1;
    const visibleIndex = Math.round(contentOffset.x / pageSize.width);
    if (!isResizing && visibleIndex !== index && images[visibleIndex]) onIndexChange(visibleIndex);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={() => scrollToIndex(index)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      style={styles.pager}
    >
      {pageSize.width > 0 &&
        images.map((image, pageIndex) => (
          <ZoomableImage
            key={image.id}
            image={image}
            label={getImageLabel(t, images, image)}
            pageSize={pageSize}
            isActive={pageIndex === index}
            isZoomed={pageIndex === index && isZoomed}
            onZoomChange={onZoomChange}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
