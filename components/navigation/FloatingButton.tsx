import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface FloatingButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'href'> {
  /** For an action that the desktop layout already offers, such as in the side rail. */
  isHiddenOnDesktop?: boolean;
}

/** A screen's `floatingAction`. On desktop the frame moves it into the header. */
export const FloatingButton = ({
  icon = 'add',
  isHiddenOnDesktop = false,
  ...buttonProps
}: FloatingButtonProps) => {
  const { colors } = useTheme();
  if (useLayoutSize() === 'desktop') {
    return isHiddenOnDesktop ? null : (
      <Button {...buttonProps} icon={icon} variant="secondary" isCompact />
    );
  }
  return (
    <View style={[styles.pill, { boxShadow: `0 6px 18px ${colors.shadow}` }]}>
      <Button {...buttonProps} icon={icon} style={styles.pill} />
    </View>
  );
};

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: radii.pill },
});
