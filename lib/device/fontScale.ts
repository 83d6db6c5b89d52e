import { useWindowDimensions } from 'react-native';

/** The text size chosen in the system's settings, as a multiple of the default. */
export const useSystemFontScale = (): number => useWindowDimensions().fontScale;
