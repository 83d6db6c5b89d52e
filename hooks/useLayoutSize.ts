import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/theme';

export const useLayoutSize = (): 'phone' | 'tablet' | 'desktop' => {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
};
