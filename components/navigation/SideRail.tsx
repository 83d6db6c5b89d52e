import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/brand/Wordmark';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { TABS, type TabBadgeCounts } from './tabs';

interface SideRailProps {
  communitySwitcher: ReactNode;
  mainAction: ReactNode;
  badgeCounts?: TabBadgeCounts;
}

/** The desktop navigation. Renders nothing on narrower layouts, which have the TabBar. */
export const SideRail = ({ communitySwitcher, mainAction, badgeCounts }: SideRailProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  if (useLayoutSize() !== 'desktop') return null;

  // From a detail screen a link pops back to the tabs instead of stacking a second copy of them.
  const isOnDetailScreen = TABS.every((tab) => tab.href !== pathname);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.mainMenu')}
      style={[
        styles.rail,
        { paddingTop: insets.top, backgroundColor: colors.canvas, borderColor: colors.line },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        {communitySwitcher}
        <Stack gap="xs">
          {TABS.map((tab) => {
            const isActive = pathname === tab.href || pathname.startsWith(`${tab.href}/`);
            const color = isActive ? 'brand' : 'muted';
            return (
              <Touchable
                key={tab.name}
                href={tab.href}
                dismissTo={isOnDetailScreen}
                aria-current={isActive ? 'page' : undefined}
                style={[styles.link, isActive && { backgroundColor: colors.brandSoft }]}
              >
                <Icon name={isActive ? tab.activeIcon : tab.icon} size={22} color={color} />
                <Text variant={isActive ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
                  {t(`navigation.tabs.${tab.name}`)}
                </Text>
                <CountBadge count={badgeCounts?.[tab.name] ?? 0} />
              </Touchable>
            );
          })}
        </Stack>
        {mainAction}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { width: sizes.sideRail, borderRightWidth: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
  wordmark: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
});
