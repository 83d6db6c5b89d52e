import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { HowItWorks } from './HowItWorks';
import { SkillClock } from './SkillClock';
import { Tagline } from './Tagline';

const CLOCK_MAX_SIZE = 340;
const CLOCK_TO_WINDOW_RATIO = 0.35;

/** The brand's side of a welcome screen on desktop. */
export const WelcomePanel = () => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const clockSize = Math.min(CLOCK_MAX_SIZE, height * CLOCK_TO_WINDOW_RATIO);
  return (
    <InkCard role="complementary" aria-label={t('legal.about.title')} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Stack gap="xxxl" style={styles.column}>
          <SkillClock size={clockSize} />
          <Tagline variant="heroSmall" />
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
