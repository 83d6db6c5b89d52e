import type { Attachment } from '@hourkin/domain/api/media';
import { getAspectRatio } from '@/lib/media/imageSources';

interface Size {
  width: number;
  height: number;
}

export interface ZoomableImageProps {
  image: Attachment;
  label: string;
  pageSize: Size;
  /** Whether this is the page on screen. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export const ZOOMED_SCALE = 2.5;

/** The largest size at which the whole image fits in `pageSize`. */
export const getFittedSize = (image: Attachment, pageSize: Size): Size => {
  const aspectRatio = getAspectRatio(image);
  const width = Math.min(pageSize.width, pageSize.height * aspectRatio);
  return { width, height: width / aspectRatio };
};
