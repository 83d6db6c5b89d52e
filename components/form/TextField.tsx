import { countCharacters } from '@hourkin/domain/text';
import { useRef, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { InputBox, useInputTextStyle } from './InputBox';
import { ScaledTextInput } from './ScaledTextInput';
import { useAutoHeight } from './useAutoHeight';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Shows a counter. Longer text is kept, and the form's schema rejects it. */
  maxLength?: number;
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export const TextField = ({
  label,
  name,
  hint,
  error,
  isOptional,
  isLabelHidden,
  value,
  onChange,
  maxLength,
  multiline,
  trailing,
  style,
  ref,
  ...inputProps
}: TextFieldProps) => {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const field = useField({ label, name, hint, error, isOptional, isLabelHidden }, inputRef);
  const textStyle = useInputTextStyle();
  useAutoHeight(inputRef, value);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  return (
    <FieldFrame
      field={field}
      counter={maxLength ? { length: countCharacters(value.trim()), limit: maxLength } : undefined}
    >
      <InputBox isInvalid={Boolean(error)}>
        <ScaledTextInput
          ref={inputRef}
          {...field.ariaProps}
          {...(!multiline && field.returnKeyProps)}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={[textStyle, multiline && styles.multiline, style]}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: {
    minHeight: 94,
    maxHeight: 280,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
