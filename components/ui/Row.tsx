import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export const Row = ({ isWrapping = false, style, ...stackProps }: RowProps) => (
  <Stack
    gap="sm"
    align="center"
    {...stackProps}
    style={[styles.row, isWrapping && styles.wrapping, style]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
