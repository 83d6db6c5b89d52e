import { Link, type Href } from 'expo-router';
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface FeedbackPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

interface TouchableProps extends FeedbackPressableProps {
  /** Renders a link (an anchor on the web) instead of a button. */
  href?: Href;
  /** Pops the stack back to `href` instead of pushing it. */
  dismissTo?: boolean;
}

/** react-native-web activates only buttons with the space bar; ARIA expects it of these too. */
const SPACE_ACTIVATED_ROLES = new Set(['checkbox', 'menuitem', 'radio', 'switch', 'tab']);

const spaceActivationProps = Platform.OS === 'web' && {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

const FeedbackPressable = ({
  role = 'button',
  style,
  ...pressableProps
}: FeedbackPressableProps) => {
  const { colors } = useTheme();
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      {...(SPACE_ACTIVATED_ROLES.has(role) && spaceActivationProps)}
      {...pressableProps}
      style={({ pressed, hovered }) => [
        // Tints the browser's own :focus-visible ring.
        { outlineColor: colors.brand, outlineOffset: 2 },
        style,
        // An inset shadow tints any background and follows its corner radius.
        hovered && { boxShadow: `inset 0 0 0 999px ${colors.hover}` },
        pressed && styles.pressed,
      ]}
    />
  );
};

export const Touchable = ({ href, dismissTo, style, ...pressableProps }: TouchableProps) => {
  // Link's asChild rejects style arrays.
  const pressable = <FeedbackPressable {...pressableProps} style={StyleSheet.flatten(style)} />;
  if (!href || pressableProps.disabled) return pressable;
  return (
    <Link href={href} dismissTo={dismissTo} asChild>
      {pressable}
    </Link>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
