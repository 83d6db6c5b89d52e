import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Tab } from './tabs';
import type { useTabs } from './useTabs';

interface TabButtonProps {
  tab: ReturnType<typeof useTabs>[number];
  width: number;
  isActive: boolean;
  onPress: (tab: Tab) => void;
}

/** The tab width that the longest label needs at its standard size. */
const LABEL_WIDTH = 66;
/** Larger labels would exceed the bar's height. */
const MAX_LABEL_SCALE = 1.6;

export const TabButton = ({ tab, width, isActive, onPress }: TabButtonProps) => {
  const color = isActive ? 'activeTab' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={tab.accessibleName}
      onPress={() => onPress(tab)}
      style={[styles.tab, { width }]}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} isFixedSize />
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.min(MAX_LABEL_SCALE, Math.max(1, width / LABEL_WIDTH))}
        style={styles.label}
      >
        {tab.label}
      </Text>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={tab.badgeCount} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: {
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    outlineOffset: -2,
  },
  label: { fontSize: 12 },
  badge: { position: 'absolute', top: spacing.xs, left: '55%' },
});
