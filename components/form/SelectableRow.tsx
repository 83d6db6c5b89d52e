import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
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
  const { role, label, isChecked } = selectableProps;

  return (
    <Selectable
      {...selectableProps}
      label={hint ? t('form.label_with_hint', { label, hint }) : label}
      style={styles.row}
    >
      <Icon
        name={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']}
        size={26}
        color={isChecked ? 'brand' : 'edge'}
      />
      {leading}
      <View style={styles.text}>
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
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
});
