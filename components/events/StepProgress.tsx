import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface StepProgressProps {
  stepNames: readonly string[];
  currentIndex: number;
}

export const StepProgress = ({ stepNames, currentIndex }: StepProgressProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack gap="sm">
      <Row gap="xs" aria-hidden>
        {stepNames.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= currentIndex ? colors.accent : colors.line },
            ]}
          />
        ))}
      </Row>
      <Text variant="label" color="muted" aria-live="polite">
        {t('events.form.progress', {
          step: currentIndex + 1,
          total: stepNames.length,
          name: stepNames[currentIndex] ?? '',
        })}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
