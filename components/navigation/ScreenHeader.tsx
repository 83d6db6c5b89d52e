import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FrostedBackground } from '@/components/ui/FrostedBackground';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSpringValue } from '@/hooks/useSpringValue';
import type { ScreenFrameProps } from './screenProps';
import { useTabHeaderSlots } from './TabHeaderProvider';
import type { ScreenLayout } from './useScreenLayout';

interface ScreenHeaderProps {
  frame: ScreenFrameProps;
  layout: ScreenLayout;
  isCollapsed: boolean;
}

/** Transparent at rest; frosted and titled once the content has scrolled under it. */
export const ScreenHeader = ({ frame, layout, isCollapsed }: ScreenHeaderProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { communitySwitcher, inboxButton } = useTabHeaderSlots();
  const goBack = useGoBack(frame.fallbackHref);
  const opacity = useSpringValue(isCollapsed ? 1 : 0);
  const isTab = frame.kind === 'tab';
  const hasSwitcher = isTab && !layout.isDesktop;
  const hasBackButton = !isTab && !frame.isBackHidden;
  const handleBack = frame.onBack ?? goBack;
  useHardwareBack(hasBackButton, handleBack);
  const backProps = {
    icon: 'chevron-back',
    label: t('navigation.back'),
    onPress: handleBack,
  } as const;

  return (
    <View style={[styles.header, { paddingTop: layout.topInset }]}>
      <Animated.View style={[styles.background, { opacity, borderColor: colors.line }]}>
        <FrostedBackground />
      </Animated.View>
      <Row gap="xs" style={[layout.columnStyle, { height: layout.headerHeight }]}>
        {hasBackButton && (
          <View style={styles.back}>
            {layout.isDesktop ? (
              <Button {...backProps} variant="ghost" isCompact />
            ) : (
              <IconButton {...backProps} />
            )}
          </View>
        )}
        <Row gap="md" flex={1}>
          {isCollapsed && (
            <Animated.View aria-hidden style={[!isTab && styles.shrinkable, { opacity }]}>
              <Text
                variant="headline"
                numberOfLines={1}
                maxFontSizeMultiplier={layout.isDesktop ? 2 : 1.3}
              >
                {frame.title}
              </Text>
            </Animated.View>
          )}
          {hasSwitcher && isCollapsed && (
            <View style={[styles.separator, { backgroundColor: colors.line }]} />
          )}
          {hasSwitcher && <View style={styles.shrinkable}>{communitySwitcher}</View>}
        </Row>
        <Row gap="xs" style={styles.actions}>
          {layout.isDesktop && frame.floatingAction ? (
            <View style={styles.mainAction}>{frame.floatingAction}</View>
          ) : null}
          {frame.headerAction}
          {isTab && inboxButton}
        </Row>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { position: 'absolute', inset: 0, borderBottomWidth: 1 },
  separator: { width: 1, height: spacing.xl },
  shrinkable: { flexShrink: 1 },
  mainAction: { marginRight: spacing.sm },
  // The negative margins align the glyphs, not their touch targets, with the column.
  back: { marginLeft: -spacing.md },
  actions: { marginRight: -spacing.sm },
});
