import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BrandMark } from '@/components/brand/BrandMark';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { sizes, spacing } from '@/constants/theme';
import { TextScaleProvider } from '@/contexts/TextScaleContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { submitCrashReport } from '@/lib/crashReports/reportQueue';
import { isMissingChunkError, reloadOnceForChunk } from '@/lib/serviceWorker/missingChunks';
import { Button } from './Button';
import { Text } from './Text';

interface ErrorScreenContentProps {
  onRetry: () => void;
}

const ErrorScreenContent = ({ onRetry }: ErrorScreenContentProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.canvas }}
      contentContainerStyle={styles.content}
    >
      <SkyBackdrop />
      <BrandMark size={72} />
      <Text variant="detailTitle" align="center" headingLevel={1}>
        {t('ui.crash.title')}
      </Text>
      <Text role="alert" color="muted" align="center" style={styles.message}>
        {t('ui.crash.message')}
      </Text>
      <Button label={t('ui.retry')} icon="refresh" onPress={onRetry} />
    </ScrollView>
  );
};

/** Has its own providers because the root ErrorBoundary replaces the root layout. */
export const ErrorScreen = ({ error, retry }: ErrorBoundaryProps) => {
  useEffect(() => {
    if (isMissingChunkError(error)) reloadOnceForChunk(error);
    else submitCrashReport({ error });
  }, [error]);

  // React.lazy keeps a failed import, so rendering again would not fetch the script.
  const handleRetry = () => (isMissingChunkError(error) ? location.reload() : retry());

  return (
    <ThemeProvider>
      <TextScaleProvider>
        <ErrorScreenContent onRetry={handleRetry} />
      </TextScaleProvider>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: sizes.screenEdge,
  },
  message: { maxWidth: 340 },
});
