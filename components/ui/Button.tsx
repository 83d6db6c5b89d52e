import type { Href } from 'expo-router';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { usePendingPress } from '@/hooks/usePendingPress';
import { triggerHaptic } from '@/lib/device/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress?: () => unknown;
  href?: Href;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** A fuller accessible name where `label` repeats in a list. It must contain `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'brandSoft', foreground: 'brand' },
  ghost: { background: undefined, foreground: 'brand' },
  destructive: { background: 'dangerSoft', foreground: 'danger' },
} as const;

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps) => {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(() => {
    triggerHaptic('tap');
    return onPress?.();
  });
  const isBusy = isLoading || isPending;
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      // A busy button stays enabled so that it keeps keyboard focus.
      onPress={isBusy ? undefined : handlePress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, gap: 6 },
  disabled: { opacity: 0.45 },
});
