import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

interface TileLabelProps {
  label: string;
}

/** A section heading: small capitals behind a gold tick. */
export const TileLabel = ({ label }: TileLabelProps) => {
  const { colors } = useTheme();
  return (
    <Row style={styles.label}>
      <View style={[styles.tick, { backgroundColor: colors.accent }]} />
      <Text variant="label" color="muted" headingLevel={2}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  tick: { width: 3, height: 12, borderRadius: 2 },
});
