import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import { Selectable, type SelectableProps } from './Selectable';

interface SelectableRowProps extends Omit<SelectableProps, 'style' | 'children'> {
  hint?: string;
  leading?: ReactNode;
}

const ICONS_BY_ROLE = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export const SelectableRow = ({ hint, leading, ...selectableProps }: SelectableRowProps) => {
  const { t } = useTranslation();
  const { role, label, isChecked, isDisabled } = selectableProps;

  return (
    <Selectable
      {...selectableProps}
      label={hint ? t('form.label_with_hint', { label, hint }) : label}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {role !== 'switch' && (
        <Icon
          name={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']}
          size={26}
          color={isChecked ? 'brand' : 'edge'}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {role === 'switch' && <SwitchIndicator isOn={isChecked} />}
    </Selectable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.tag,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
