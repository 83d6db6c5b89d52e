import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface InputBoxProps {
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The border around an input. It draws the focus ring for whatever is focused inside it. */
export const InputBox = ({ isInvalid = false, style, children }: InputBoxProps) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.brand : colors.edge;
  const borderColor = isInvalid ? colors.danger : validColor;

  return (
    <View
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.box,
        { borderColor, backgroundColor: colors.card },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        style,
      ]}
    >
      {children}
    </View>
  );
};

/** The style of the input inside an `InputBox`. */
export const useInputTextStyle = (): StyleProp<TextStyle> => {
  const { colors } = useTheme();
  return [styles.input, { color: colors.text }];
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    textOverflow: 'ellipsis',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
