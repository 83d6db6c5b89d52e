import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { Selectable } from './Selectable';
import { SelectableRow } from './SelectableRow';
import type { SelectOption } from './SelectInput';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Value extends string> extends FieldProps<Value | null, Value> {
  /** Chips show `icon`; rows show `hint`. */
  options: readonly (SelectOption<Value> & { hint?: string; icon?: IconName })[];
  variant?: 'chips' | 'rows';
}

export const ChoiceField = <Value extends string>({
  value,
  onChange,
  options,
  variant = 'chips',
  ...description
}: ChoiceFieldProps<Value>) => {
  const { colors } = useTheme();
  const field = useField(description);

  return (
    <FieldFrame field={field}>
      <View role="radiogroup" {...field.ariaProps} style={variant === 'chips' && styles.chips}>
        {options.map((option) => {
          const isChecked = option.value === value;
          const radioProps = {
            role: 'radio',
            groupName: field.id,
            label: option.label,
            isChecked,
            onPress: () => onChange(option.value),
          } as const;
          if (variant === 'rows') {
            return <SelectableRow key={option.value} {...radioProps} hint={option.hint} />;
          }

          const color = isChecked ? 'onBrand' : 'text';
          return (
            <Selectable
              key={option.value}
              {...radioProps}
              style={[styles.chip, { backgroundColor: isChecked ? colors.brand : colors.well }]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text variant="secondaryStrong" color={color}>
                {option.label}
              </Text>
            </Selectable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
