import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/brand/Wordmark';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SkipLink } from './SkipLink';
import { useTabs } from './useTabs';

interface SideRailProps {
  communitySwitcher: ReactNode;
  mainAction?: ReactNode;
}

/** The desktop navigation. Renders nothing on narrower layouts, which have the TabBar. */
export const SideRail = ({ communitySwitcher, mainAction }: SideRailProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { layoutScale } = useTextScale();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const tabs = useTabs();
  if (useLayoutSize() !== 'desktop') return null;

  // From a detail screen a link pops back to the tabs instead of stacking a second copy of them.
  const isOnDetailScreen = tabs.every((tab) => tab.href !== pathname);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.mainMenu')}
      style={[
        styles.rail,
        {
          width: sizes.sideRail * layoutScale,
          paddingTop: insets.top,
          backgroundColor: colors.canvas,
          borderColor: colors.line,
        },
      ]}
    >
      {Platform.OS === 'web' && <SkipLink />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        {communitySwitcher}
        <Stack gap="xs">
          {tabs.map((tab) => {
            const isActive = pathname === tab.href || pathname.startsWith(`${tab.href}/`);
            const color = isActive ? 'brand' : 'muted';
            return (
              <Touchable
                key={tab.name}
                href={tab.href}
                dismissTo={isOnDetailScreen}
                aria-label={tab.accessibleName}
                aria-current={isActive ? 'page' : undefined}
                style={[styles.link, isActive && { backgroundColor: colors.brandSoft }]}
              >
                <Icon name={isActive ? tab.activeIcon : tab.icon} size={22} color={color} />
                <Text variant={isActive ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
                  {tab.label}
                </Text>
                <CountBadge count={tab.badgeCount} />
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
  rail: { borderRightWidth: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
  wordmark: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
});
