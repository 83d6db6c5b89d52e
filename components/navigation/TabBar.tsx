import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { FrostedBackground } from '@/components/ui/FrostedBackground';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { triggerHaptic } from '@/lib/device/haptics';
import { TabGlow } from './TabGlow';
import type { Tab } from './tabs';
import { useTabs } from './useTabs';

/** The tab width that the longest label needs at its standard size. */
const LABEL_WIDTH = 66;
/** Larger labels would exceed the bar's height. */
const MAX_LABEL_SCALE = 1.6;

/** Overlays the bottom of the tab screens. Renders nothing on desktop, which has the SideRail. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const tabs = useTabs();
  if (useLayoutSize() === 'desktop') return null;

  const tabWidth = Math.min(width - insets.left - insets.right, sizes.contentColumn) / tabs.length;
  const labelScale = Math.min(MAX_LABEL_SCALE, Math.max(1, tabWidth / LABEL_WIDTH));
  const activeIndex = tabs.findIndex((tab) => tab.name === state.routes[state.index]?.name);

  const openTab = (tab: Tab) => {
    triggerHaptic('selection');
    const target = state.routes.find((route) => route.name === tab.name)?.key;
    // The focused screen scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tab.name);
  };

  return (
    <View
      role="navigation"
      aria-label={t('navigation.mainMenu')}
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.line }]}
    >
      <FrostedBackground />
      <View role="tablist" style={styles.tabs}>
        <TabGlow tabIndex={activeIndex} tabWidth={tabWidth} />
        {tabs.map((tab, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'activeTab' : 'muted';
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-selected={isActive}
              aria-label={tab.accessibleName}
              onPress={() => openTab(tab)}
              style={[styles.tab, { width: tabWidth }]}
            >
              <Icon
                name={isActive ? tab.activeIcon : tab.icon}
                size={24}
                color={color}
                isFixedSize
              />
              <Text
                variant={isActive ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={labelScale}
                style={styles.label}
              >
                {tab.label}
              </Text>
              <View aria-hidden style={styles.badge}>
                <CountBadge count={tab.badgeCount} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderTopWidth: 1,
  },
  tabs: { flexDirection: 'row' },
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
