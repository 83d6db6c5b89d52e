import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useViewportToast, type ToastOptions } from '@/contexts/ToastContext';
import { useSpringValue } from '@/hooks/useSpringValue';
import { FrostedBackground } from './FrostedBackground';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'brand' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

const Toast = ({ message, tone = 'info' }: ToastOptions) => {
  const { colors } = useTheme();
  const translateY = useSpringValue(0, -sizes.header);
  return (
    <Animated.View
      style={[styles.toast, { borderColor: colors.edge, transform: [{ translateY }] }]}
    >
      <FrostedBackground />
      <Row gap="md">
        <Icon {...TONE_ICONS[tone]} size={22} />
        <Text variant="secondaryStrong">{message}</Text>
      </Row>
    </Animated.View>
  );
};

/** Render one at the app's root and one inside each Modal, which would cover the root's. */
export const ToastViewport = () => {
  const toast = useViewportToast();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.viewport, { top: insets.top + spacing.sm }]}
    >
      <ThemeProvider scheme="dark">
        {toast && <Toast key={toast.message} {...toast} />}
      </ThemeProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    left: sizes.screenEdge,
    right: sizes.screenEdge,
    zIndex: 10,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});
