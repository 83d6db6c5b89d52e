import { StyleSheet } from 'react-native';
import { RingIllustration } from '@/components/brand/RingIllustration';
import { spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

const TEXT_MAX_WIDTH = 340;

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => {
  const { textScale } = useTextScale();
  return (
    <Stack gap="xl" align="center" style={styles.container}>
      <RingIllustration icon={icon} />
      <Stack gap="sm" style={[styles.text, { maxWidth: TEXT_MAX_WIDTH * textScale }]}>
        <Text variant="headline" align="center" headingLevel={2}>
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl },
  text: { width: '100%' },
});
