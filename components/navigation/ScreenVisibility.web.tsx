import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { ScreenVisibilityProps } from './ScreenVisibility';

declare module 'react-native' {
  interface ViewStyle {
    contentVisibility?: 'hidden';
  }
}

/** Lays out a screen that mounts hidden, which the browser would postpone until it is shown. */
const forceContentLayout = (container: unknown): void => {
  if (container instanceof Element) container.firstElementChild?.getBoundingClientRect();
};

/**
 * Hides an unfocused screen, also from the Tab key, and keeps its layout. Under `display: none`,
 * FlashList would measure every row as 0 high, render them all and lose its scroll offset.
 */
export const ScreenVisibility = ({ isVisible, children }: ScreenVisibilityProps) => {
  const isFocused = useIsFocused();
  const isHidden = !(isVisible ?? isFocused);
  return (
    <View ref={forceContentLayout} style={[styles.screen, isHidden && styles.hidden]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // `visibility` is inherited, so changing it restyles every descendant. Safari 17 has no other.
  hidden: CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden' }
    : { visibility: 'hidden' },
});
