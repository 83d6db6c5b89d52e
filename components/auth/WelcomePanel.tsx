import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { RingIllustration } from '@/components/brand/RingIllustration';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { HowItWorks } from './HowItWorks';

/** The brand's side of a welcome screen on desktop. */
export const WelcomePanel = () => {
  const { t } = useTranslation();
  return (
    <InkCard role="complementary" aria-label={t('legal.about.title')} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Stack gap="xxxl" style={styles.column}>
          <RingIllustration icon="people-outline" />
          <Stack gap="none">
            <Text variant="heroSmall">{t('auth.tagline.give')}</Text>
            <Text variant="heroSmall" color="accentText">
              {t('auth.tagline.get')}
            </Text>
          </Stack>
          <HowItWorks />
        </Stack>
      </ScrollView>
    </InkCard>
  );
};

const styles = StyleSheet.create({
  panel: { width: '44%', padding: 0, borderRadius: 0, borderWidth: 0, borderRightWidth: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxxl },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
