import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { Wordmark } from '@/components/brand/Wordmark';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { SkillClock } from './SkillClock';
import { Tagline } from './Tagline';

const CLOCK_MAX_SIZE = 200;
const CLOCK_TO_WINDOW_RATIO = 0.48;

/** The compact form of WelcomePanel. */
export const WelcomeBanner = () => {
  const { width } = useWindowDimensions();
  return (
    <InkCard style={styles.card}>
      <Stack flex={1} justify="space-between">
        <Wordmark />
        <Tagline variant="headline" />
      </Stack>
      <View style={styles.clock}>
        <SkillClock size={Math.min(CLOCK_MAX_SIZE, width * CLOCK_TO_WINDOW_RATIO)} />
      </View>
    </InkCard>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xl },
  // The negative margins let the card crop the clock.
  clock: { alignSelf: 'center', marginVertical: -spacing.xxl, marginRight: -2 * spacing.xxxl },
});
