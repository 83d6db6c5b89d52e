import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { breakpoints } from '@/constants/theme';
import { useSystemFontScale } from '@/lib/device/fontScale';
import { usePreferencesStore } from '@/lib/stores/preferences';
import { combineTextScales, scaleFontMetrics } from '@/lib/textScale';

interface TextScale {
  /** The system's or browser's text size combined with the app's own setting. */
  textScale: number;
  /** The part of `textScale` that React Native applies itself. */
  nativeScale: number;
  /** For icons and column widths, which grow half as much as text. */
  layoutScale: number;
  /** Large text leaves room for only a few words on a line, so rows should wrap or stack. */
  isNarrow: boolean;
}

interface TextScaleProviderProps {
  children: ReactNode;
}

const MAX_LAYOUT_SCALE = 1.5;

const TextScaleContext = createContext<TextScale>({
  textScale: 1,
  nativeScale: 1,
  layoutScale: 1,
  isNarrow: false,
});

export const TextScaleProvider = ({ children }: TextScaleProviderProps) => {
  const { width, fontScale: nativeScale } = useWindowDimensions();
  const textSize = usePreferencesStore((state) => state.textSize);
  const textScale = combineTextScales(useSystemFontScale(), textSize);
  const layoutScale = Math.min(MAX_LAYOUT_SCALE, Math.max(1, (1 + textScale) / 2));
  const isNarrow = width / textScale < breakpoints.narrow;
  const value = useMemo(
    () => ({ textScale, nativeScale, layoutScale, isNarrow }),
    [textScale, nativeScale, layoutScale, isNarrow],
  );
  return <TextScaleContext value={value}>{children}</TextScaleContext>;
};

export const useTextScale = (): TextScale => use(TextScaleContext);

/** Scales the font of `style`. `maxScale` must equal the element's `maxFontSizeMultiplier`. */
export const useScaledTextStyle = (
  style: StyleProp<TextStyle>,
  maxScale = Infinity,
): StyleProp<TextStyle> => {
  const { textScale, nativeScale } = useTextScale();
  if (!style || textScale === nativeScale) return style;
  return [style, scaleFontMetrics(StyleSheet.flatten(style), { textScale, nativeScale, maxScale })];
};
