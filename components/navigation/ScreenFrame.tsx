import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenFrameProps } from './screenProps';
import type { ScreenLayout } from './useScreenLayout';

interface FrameProps {
  frame: ScreenFrameProps;
  layout: ScreenLayout;
  isCollapsed: boolean;
  /** Sizes the scroll view to its content, so that the footer follows a short page. */
  isContentSized?: boolean;
  /** The scroll view. */
  children: ReactNode;
}

/** Everything around a screen's scroll view. Features use Screen or ListScreen instead. */
export const ScreenFrame = ({
  frame,
  layout,
  isCollapsed,
  isContentSized = false,
  children,
}: FrameProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { columnStyle, bottomInset, sideColumnWidth } = layout;
  const footerFade = `0 -14px 8px -4px ${colors.canvas}`;

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.canvas }]}>
      {Platform.OS === 'web' && (
        <Head>
          <title>{t('navigation.pageTitle', { title: frame.title })}</title>
        </Head>
      )}
      {frame.backdrop}
      <ScreenHeader frame={frame} layout={layout} isCollapsed={isCollapsed} />
      {/* Edge-to-edge Android does not resize the window, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.footer ? -bottomInset : 0}
        style={styles.fill}
      >
        <View style={isContentSized ? styles.contentSized : styles.fill}>
          {frame.floatingNotice ? (
            <View
              style={[
                columnStyle,
                styles.overlay,
                styles.notice,
                { top: layout.topInset + layout.headerHeight },
              ]}
            >
              {frame.floatingNotice}
            </View>
          ) : null}
          {children}
          {frame.floatingAction && !layout.isDesktop ? (
            <View
              style={[
                columnStyle,
                styles.overlay,
                { bottom: spacing.lg + (frame.footer ? 0 : bottomInset) },
              ]}
            >
              {frame.floatingAction}
            </View>
          ) : null}
        </View>
        {frame.footer ? (
          <Stack
            gap="sm"
            style={[
              columnStyle,
              styles.footer,
              { marginBottom: bottomInset, boxShadow: footerFade },
            ]}
          >
            {frame.footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
      {sideColumnWidth > 0 && (
        <View style={[columnStyle, styles.overlay, styles.sideColumn]}>
          <ScrollView
            showsVerticalScrollIndicator={false}
            style={{ width: sideColumnWidth }}
            contentContainerStyle={[
              styles.sideContent,
              { paddingTop: layout.topInset + layout.headerHeight },
            ]}
          >
            {frame.sideColumn}
          </ScrollView>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  contentSized: { flexShrink: 1 },
  overlay: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  notice: { alignItems: 'center', paddingTop: spacing.sm, zIndex: 1 },
  sideColumn: { top: 0, height: '100%', paddingRight: spacing.xxxl },
  sideContent: { gap: spacing.md, paddingBottom: spacing.xxl },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
