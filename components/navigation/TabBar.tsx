import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FrostedBackground } from '@/components/ui/FrostedBackground';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { triggerHaptic } from '@/lib/device/haptics';
import { showTabBeforeNavigating, usePendingTab } from './pendingTab';
import { TabButton } from './TabButton';
import { TabGlow } from './TabGlow';
import type { Tab } from './tabs';
import { useTabs } from './useTabs';

/** Overlays the bottom of the tab screens. Renders nothing on desktop, which has the SideRail. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const tabs = useTabs();
  const activeName = usePendingTab() ?? state.routes[state.index]?.name;
  if (useLayoutSize() === 'desktop') return null;

  const tabWidth = Math.min(width - insets.left - insets.right, sizes.contentColumn) / tabs.length;
  const activeIndex = tabs.findIndex((tab) => tab.name === activeName);

  const openTab = (tab: Tab) => {
    triggerHaptic('selection');
    const target = navigation.getState().routes.find((route) => route.name === tab.name)?.key;
    // The focused screen scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    showTabBeforeNavigating(tab.name, () => navigation.navigate(tab.name));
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
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            width={tabWidth}
            isActive={index === activeIndex}
            onPress={openTab}
          />
        ))}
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
});
