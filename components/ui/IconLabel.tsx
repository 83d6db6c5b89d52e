import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A line of text behind a matching icon, such as a request's category. */
export const IconLabel = ({
  icon,
  label,
  variant = 'secondary',
  color = 'muted',
}: IconLabelProps) => (
  <Row style={styles.row}>
    <Icon name={icon} size={typography[variant].fontSize + 2} color={color} />
    <Text variant={variant} color={color}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 6 },
});
