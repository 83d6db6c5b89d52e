import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/theme';
import { useScaledTextStyle, useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading. Level 1 belongs to the screen frame. */
  headingLevel?: 1 | 2 | 3;
  ref?: Ref<NativeText>;
}

/** Scaling stops at these sizes, so that a title's words still fit on a line. */
const MAX_SCALED_FONT_SIZES = { narrow: 38, wide: 56 };

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) => {
  const { colors } = useTheme();
  const { isNarrow } = useTextScale();
  const maxFontSize = MAX_SCALED_FONT_SIZES[isNarrow ? 'narrow' : 'wide'];
  const maxScale = maxFontSizeMultiplier ?? Math.max(1, maxFontSize / typography[variant].fontSize);
  const baseStyle = [
    styles.text,
    variantStyles[variant],
    { color: colors[color], textAlign: align },
    style,
  ];
  const scaledStyle = useScaledTextStyle(baseStyle, maxScale);

  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={allowFontScaling ? scaledStyle : baseStyle}
    />
  );
};

// On the web, these become CSS classes instead of inline styles that every render converts.
const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0, fontVariant: ['tabular-nums'] },
});
