import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading. Level 1 belongs to the screen frame. */
  headingLevel?: 1 | 2 | 3;
}

/** System text scaling stops at this size, so that a title's words still fit on a phone. */
const MAX_SCALED_FONT_SIZE = 52;

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0, fontVariant: ['tabular-nums'] },
});
