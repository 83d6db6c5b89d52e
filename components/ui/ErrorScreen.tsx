import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BrandMark } from '@/components/brand/BrandMark';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { sizes, spacing } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';

type ErrorScreenProps = Pick<ErrorBoundaryProps, 'retry'>;

const ErrorScreenContent = ({ retry }: ErrorScreenProps) => {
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
      <Button label={t('ui.retry')} icon="refresh" onPress={retry} />
    </ScrollView>
  );
};

/** Has its own ThemeProvider because the root ErrorBoundary replaces the root layout. */
export const ErrorScreen = ({ retry }: ErrorScreenProps) => (
  <ThemeProvider>
    <ErrorScreenContent retry={retry} />
  </ThemeProvider>
);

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
