import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from './DateTimeInput';
import { InputBox } from './InputBox';

// Without a `max`, browsers accept years of up to six digits.
const LATEST_DATE = '9999-12-31';

export const DateTimeInput = ({
  field,
  mode,
  label,
  value,
  onChange,
  maxDate = LATEST_DATE,
}: DateTimeInputProps) => {
  const { colors, scheme } = useTheme();

  const emitValue = ({ currentTarget: input }: { currentTarget: HTMLInputElement }) => {
    const nextValue = input.value === '' && !input.validity.badInput ? null : input.value;
    if (nextValue !== value) onChange(nextValue);
  };

  return (
    <InputBox isInvalid={Boolean(field.error)}>
      <Text style={styles.text}>
        <input
          {...field.ariaProps}
          {...(label && { 'aria-label': label })}
          {...(mode === 'date' && { max: maxDate })}
          type={mode}
          value={value ?? ''}
          onChange={emitValue}
          // No change event fires between an empty and a partly typed value.
          onKeyUp={emitValue}
          style={{
            boxSizing: 'border-box',
            width: '100%',
            minHeight: sizes.touchTarget,
            padding: spacing.md,
            border: 0,
            outline: 0,
            background: 'none',
            color: value ? colors.text : colors.muted,
            colorScheme: scheme,
            font: 'inherit',
          }}
        />
      </Text>
    </InputBox>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});
