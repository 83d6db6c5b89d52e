import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Field } from './useField';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectInputProps {
  field: Field;
  /** Always the value of one of `options`. An empty string is the placeholder. */
  value: string;
  options: readonly SelectOption<string>[];
  onChange: (value: string) => void;
}

const IS_WEB = Platform.OS === 'web';

/** Android's selection dialog, and a select element on the web. */
export const SelectInput = ({ field, value, options, onChange }: SelectInputProps) => {
  const { colors } = useTheme();
  const { textScale } = useTextScale();
  const fontSize = typography.body.fontSize * textScale;
  return (
    <>
      <Picker
        {...field.ariaProps}
        {...(!IS_WEB && {
          accessibilityLabel: field.label,
          prompt: field.label,
          dropdownIconColor: colors.muted,
        })}
        selectedValue={value}
        onValueChange={onChange}
        style={[
          styles.picker,
          { color: value ? colors.text : colors.muted },
          IS_WEB && [webStyle, { backgroundColor: colors.card, fontSize }],
        ]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
      {IS_WEB && (
        <View style={styles.chevron}>
          <Icon name="chevron-down" color="muted" />
        </View>
      )}
    </>
  );
};

const webStyle = {
  appearance: 'none',
  alignSelf: 'stretch',
  paddingVertical: spacing.md,
  paddingLeft: spacing.md,
  paddingRight: sizes.touchTarget,
  borderWidth: 0,
  borderRadius: radii.button,
  fontFamily: 'System',
  textOverflow: 'ellipsis',
  outlineStyle: 'solid',
  outlineWidth: 0,
  cursor: 'pointer',
} as const;

const styles = StyleSheet.create({
  picker: { flex: 1, minWidth: 0 },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
