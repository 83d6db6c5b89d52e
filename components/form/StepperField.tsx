import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  type TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { triggerHaptic } from '@/lib/device/haptics';
import { FieldFrame } from './FieldFrame';
import { ScaledTextInput } from './ScaledTextInput';
import { useField, type FieldProps } from './useField';

interface StepperFieldProps extends FieldProps<number> {
  min: number;
  max: number;
  step: number;
  keyboardType: TextInputProps['keyboardType'];
  /** Returns NaN for text that is not a value. */
  parseText: (text: string) => number;
  formatValue: (value: number) => string;
}

const LABEL_MIN_WIDTH = 120;
const INPUT_WIDTH = 76;
const MAX_FONT_SCALE = 1.8;

export const StepperField = ({
  value,
  onChange,
  min,
  max,
  step,
  keyboardType,
  parseText,
  formatValue,
  ...description
}: StepperFieldProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { textScale } = useTextScale();
  const inputRef = useRef<TextInput>(null);
  const field = useField(description, inputRef);
  const { label, hint, error } = description;
  const [typedText, setTypedText] = useState<string | null>(null);

  const isNumber = !Number.isNaN(value);
  const formattedText = isNumber ? formatValue(value) : '';
  const isTypedTextCurrent = typedText !== null && Object.is(parseText(typedText), value);

  const handleChangeText = (text: string) => {
    setTypedText(text);
    onChange(parseText(text));
  };

  const stepTo = (stepCount: number) => {
    const nextValue = isNumber ? Math.min(max, Math.max(min, stepCount * step)) : min;
    triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    setTypedText(null);
    onChange(nextValue);
  };

  return (
    <FieldFrame field={field} hasInlineLabel>
      <View
        style={[
          styles.well,
          { backgroundColor: colors.well, borderColor: error ? colors.danger : colors.well },
        ]}
      >
        <View style={[styles.label, { flexBasis: LABEL_MIN_WIDTH * textScale }]}>
          <Text variant="bodyStrong">{label}</Text>
          {Boolean(hint) && (
            <Text id={field.hintId} variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            variant="secondary"
            label={t('form.decrease', { label })}
            isDisabled={value <= min}
            onPress={() => stepTo(Math.ceil(value / step) - 1)}
          />
          <ScaledTextInput
            ref={inputRef}
            {...field.ariaProps}
            {...field.returnKeyProps}
            value={isTypedTextCurrent ? typedText : formattedText}
            onChangeText={handleChangeText}
            onBlur={() => {
              if (isNumber) setTypedText(null);
            }}
            keyboardType={keyboardType}
            keyboardAppearance={scheme}
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.input,
              {
                width: INPUT_WIDTH * Math.min(textScale, MAX_FONT_SCALE),
                color: colors.text,
                outlineColor: colors.brand,
              },
            ]}
          />
          <IconButton
            icon="add"
            variant="secondary"
            label={t('form.increase', { label })}
            isDisabled={value >= max}
            onPress={() => stepTo(Math.floor(value / step) + 1)}
          />
        </View>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.tag,
    fontFamily: typography.number.fontFamily,
    fontSize: typography.number.fontSize,
    textAlign: 'center',
  },
});
