import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface SwitchFieldProps extends FieldProps<boolean> {
  isDisabled?: boolean;
}

export const SwitchField = ({ value, onChange, isDisabled, ...description }: SwitchFieldProps) => {
  const { colors } = useTheme();
  const field = useField(description);
  const { label, hint } = description;

  return (
    <FieldFrame field={field} hasInlineLabel>
      <View style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={() => onChange(!value)}
          style={styles.label}
        >
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text id={field.hintId} variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </Pressable>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.edge, true: colors.brand }}
          thumbColor={colors.onBrand}
          ios_backgroundColor={colors.edge}
          {...(Platform.OS === 'web' && {
            thumbColor: colors.muted,
            activeThumbColor: colors.brand,
            trackColor: { false: colors.line, true: colors.edge },
            style: styles.webSwitch,
          })}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  webSwitch: { height: 26 },
});
