import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';

/** Whether a screen's `sideColumn` is shown. Large text needs the space for the main column. */
export const useHasSideColumn = (): boolean => {
  const { width } = useWindowDimensions();
  const { textScale } = useTextScale();
  return width >= breakpoints.desktop * Math.max(1, textScale);
};
