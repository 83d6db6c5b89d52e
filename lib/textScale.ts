import type { TextStyle } from 'react-native';
import { textSizeScales, type TextSize } from '@/constants/theme';

/** `textSize` multiplies `systemScale` up to its own largest value, and never reduces it. */
export const combineTextScales = (systemScale: number, textSize: TextSize): number =>
  Math.max(systemScale, Math.min(systemScale * textSizeScales[textSize], textSizeScales.largest));

interface FontScaling {
  /** The scale that the text must have on screen. */
  textScale: number;
  /** The part of `textScale` that React Native applies itself. Always 1 on the web. */
  nativeScale: number;
  /** The element's `maxFontSizeMultiplier`, which limits both. */
  maxScale: number;
}

export const scaleFontMetrics = (
  { fontSize, lineHeight }: TextStyle,
  { textScale, nativeScale, maxScale }: FontScaling,
): TextStyle => {
  const factor = Math.min(textScale, maxScale) / Math.min(nativeScale, maxScale);
  return { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
};
