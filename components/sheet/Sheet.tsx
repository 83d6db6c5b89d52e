import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormContext } from '@/components/form/Form';
import { FormScrollContent } from '@/components/form/FormScrollContent';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ToastViewport } from '@/components/ui/ToastViewport';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useModalPresentation } from './useModalPresentation';
import { useSheetAnimation } from './useSheetAnimation';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Keep it mounted and toggle `isOpen`. Sheets that replace each other must be siblings. */
export const Sheet = ({ isOpen, onClose, title, footer, children }: SheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { layoutScale } = useTextScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const isDialog = useLayoutSize() !== 'phone';
  useCloseOnBlur(isOpen, onClose);
  const { isVisible, hideModal, handleDismiss } = useModalPresentation(isOpen);
  const { progress, dragHandlers } = useSheetAnimation({
    isOpen,
    isVisible,
    onClose,
    onExited: hideModal,
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isDialog ? spacing.xxl : height, 0],
  });

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={handleDismiss}
    >
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: progress }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isDialog && styles.centered,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Animated.View
          tabIndex={-1}
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.card, transform: [{ translateY }] },
            isDialog
              ? [styles.dialog, { width: sizes.dialog * layoutScale, opacity: progress }]
              : { paddingBottom: Math.max(insets.bottom, spacing.xl) },
            !isOpen && styles.closing,
          ]}
        >
          <View {...(!isDialog && dragHandlers)} style={styles.header}>
            {!isDialog && <View style={[styles.handle, { backgroundColor: colors.edge }]} />}
            <View style={styles.titleRow}>
              <Text variant="sheetTitle" headingLevel={2} numberOfLines={4} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" color="muted" label={t('form.close')} onPress={onClose} />
            </View>
          </View>
          {/* A sheet's fields do not belong to a form on the screen behind it. */}
          <FormContext value={null}>
            <ScrollView
              ref={scrollViewRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
            >
              <FormScrollContent scrollViewRef={scrollViewRef} style={styles.content}>
                {children}
              </FormScrollContent>
            </ScrollView>
          </FormContext>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <ToastViewport />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dialog: {
    marginBottom: spacing.xxl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xxl,
    borderRadius: radii.sheet,
  },
  // Prevents a second submission during the exit animation.
  closing: { pointerEvents: 'none' },
  header: { gap: spacing.xs, paddingTop: spacing.sm, userSelect: 'none' },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: radii.pill },
  titleRow: { flexDirection: 'row', paddingLeft: sizes.screenEdge, paddingRight: spacing.sm },
  title: { flex: 1, marginVertical: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenEdge, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenEdge, paddingTop: spacing.lg },
});
