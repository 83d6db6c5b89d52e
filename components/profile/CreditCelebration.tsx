import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import {
  dismissBalanceChange,
  useBalanceChangeStore,
  watchBalance,
} from '@/lib/stores/balanceChange';
import { CelebrationCard } from './CelebrationCard';

/**
 * Shows each change of the member's hours or badges over the current screen. It is not a modal:
 * it takes neither focus nor the keyboard, and leaves the header and the tab bar usable.
 */
export const CreditCelebration = () => {
  const community = useCurrentCommunity();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const change = useBalanceChangeStore((state) => state.change);

  useEffect(() => watchBalance(community.id), [community.id]);
  // Navigation dismisses the card, which would otherwise cover the next screen.
  useEffect(() => dismissBalanceChange, [pathname]);

  return (
    <View
      aria-live="polite"
      style={[
        styles.overlay,
        { top: insets.top + sizes.header, bottom: insets.bottom + sizes.tabBar },
      ]}
    >
      {change && <CelebrationCard change={change} onDone={dismissBalanceChange} />}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: 440,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
