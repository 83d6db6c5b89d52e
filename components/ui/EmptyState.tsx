import { StyleSheet } from 'react-native';
import { RingIllustration } from '@/components/brand/RingIllustration';
import { spacing } from '@/constants/theme';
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

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => (
  <Stack gap="xl" align="center" style={styles.container}>
    <RingIllustration icon={icon} />
    <Stack gap="sm" style={styles.text}>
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

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl },
  text: { width: '100%', maxWidth: 340 },
});
