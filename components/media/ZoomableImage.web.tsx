import { useLayoutEffect, useRef, type MouseEvent } from 'react';
import { View } from 'react-native';
import { ViewerImage } from './ViewerImage';
import { getFittedSize, ZOOMED_SCALE, type ZoomableImageProps } from './zoom';

const PRIMARY_BUTTON = 1;

const scrollByDrag = (event: MouseEvent<HTMLElement>): void => {
  if (event.buttons !== PRIMARY_BUTTON) return;
  event.currentTarget.scrollBy(-event.movementX, -event.movementY);
};

/** A zoomed image overflows its page, so the browser pans it by touch, wheel and keys. */
export const ZoomableImage = ({
  image,
  label,
  pageSize,
  isActive,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps) => {
  const pageRef = useRef<HTMLDivElement>(null);
  const { width, height } = getFittedSize(image, pageSize);
  const scale = isZoomed ? ZOOMED_SCALE : 1;

  useLayoutEffect(() => {
    const page = pageRef.current;
    if (!page || !isZoomed) return;
    page.scrollTo(
      (page.scrollWidth - page.clientWidth) / 2,
      (page.scrollHeight - page.clientHeight) / 2,
    );
    page.focus({ preventScroll: true });
  }, [isZoomed]);

  return (
    <div
      ref={pageRef}
      role="img"
      aria-label={label}
      tabIndex={isActive ? 0 : -1}
      onDoubleClick={() => onZoomChange(!isZoomed)}
      onMouseMove={scrollByDrag}
      style={{
        ...pageSize,
        display: 'flex',
        overflow: isZoomed ? 'auto' : 'hidden',
        scrollbarWidth: 'none',
        cursor: isZoomed ? 'grab' : undefined,
        userSelect: 'none',
        outlineOffset: -2,
      }}
    >
      <View style={{ width: width * scale, height: height * scale, margin: 'auto' }}>
        <ViewerImage image={image} isActive={isActive} />
      </View>
    </div>
  );
};
