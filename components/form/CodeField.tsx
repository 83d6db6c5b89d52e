import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { typography } from '@/constants/theme';
import { TextField, type TextFieldProps } from './TextField';

interface CodeFieldProps extends Omit<TextFieldProps, 'style' | 'maxLength'> {
  kind: keyof typeof INPUT_PROPS_BY_KIND;
}

const INPUT_PROPS_BY_KIND = {
  join: { autoCapitalize: 'characters', autoComplete: 'off' },
  signIn: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

/** One input without a length limit, so that a code pasted with spaces or hyphens stays whole. */
export const CodeField = ({ kind, ...fieldProps }: CodeFieldProps) => (
  <TextField
    {...INPUT_PROPS_BY_KIND[kind]}
    {...fieldProps}
    autoCorrect={false}
    maxFontSizeMultiplier={1.2}
    style={styles.code}
  />
);

const styles = StyleSheet.create({
  code: {
    minHeight: 68,
    fontFamily: typography.number.fontFamily,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
    // Android duplicates typed characters when a TextInput has a textTransform.
    textTransform: Platform.OS === 'web' ? 'uppercase' : 'none',
  },
});
