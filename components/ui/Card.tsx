import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { PressArea, type OptionalPressProps } from './PressArea';

interface CardProps extends OptionalPressProps, ViewProps {
  /** `well` is the flat inset panel used inside another card or a sheet. */
  variant?: 'card' | 'well';
  /** Rendered outside the pressable area, so it can hold buttons of its own. */
  footer?: ReactNode;
}

export const Card = ({
  variant = 'card',
  onPress,
  href,
  footer,
  style,
  children,
  ...viewProps
}: CardProps) => {
  const { colors } = useTheme();
  const { borderRadius, padding } = VARIANT_METRICS[variant];
  const outline = {
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 1px 3px ${colors.shadowSoft}`,
  };
  return (
    <View
      {...viewProps}
      style={[
        { borderRadius, backgroundColor: colors[variant] },
        variant === 'card' && outline,
        style,
      ]}
    >
      <PressArea onPress={onPress} href={href} style={[styles.content, { borderRadius, padding }]}>
        {children}
      </PressArea>
      {footer ? <View style={[styles.content, { padding, paddingTop: 0 }]}>{footer}</View> : null}
    </View>
  );
};

const VARIANT_METRICS = {
  card: { borderRadius: radii.card, padding: spacing.lg },
  well: { borderRadius: radii.button, padding: spacing.md },
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
