import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';

interface FigureTilesProps {
  figures: readonly { label: string; value: string }[];
}

const TILE_MIN_WIDTH = 132;

/** Equal tiles side by side. They stack when the text is enlarged. */
export const FigureTiles = ({ figures }: FigureTilesProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="stretch" isWrapping>
      {figures.map(({ label, value }) => (
        <Tile
          key={label}
          label={label}
          style={[styles.tile, { flexBasis: TILE_MIN_WIDTH * fontScale }]}
        >
          <Text variant="number">{value}</Text>
        </Tile>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
});
