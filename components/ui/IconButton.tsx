import type { Href } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { radii, sizes } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePendingPress } from '@/hooks/usePendingPress';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. With `badgeCount`, it should state the count too. */
  label: string;
  onPress?: () => unknown;
  href?: Href;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

const VARIANT_COLORS = {
  ghost: { background: undefined, foreground: 'text' },
  secondary: { background: 'brandSoft', foreground: 'brand' },
  primary: { background: 'brand', foreground: 'onBrand' },
} as const;

export const IconButton = ({
  icon,
  label,
  onPress,
  href,
  variant = 'ghost',
  color,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) => {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { background, foreground } = VARIANT_COLORS[variant];
  const { layoutScale } = useTextScale();
  const size = Math.min(sizes.touchTarget * layoutScale, sizes.header);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      href={href}
      onPress={handlePress}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        <Icon name={icon} size={background ? 20 : 24} color={color ?? foreground} />
      )}
      <View style={styles.badge} aria-hidden>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 1 },
});
