import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { estimateFigureWidth } from './figureWidth';

interface FigureTilesProps {
  figures: readonly { label: string; value: string }[];
}

const TILE_MIN_WIDTH = 132;

/** Equal tiles side by side. They stack when a value would not fit. */
export const FigureTiles = ({ figures }: FigureTilesProps) => {
  const { textScale } = useTextScale();
  const tileWidths = figures.map(({ value }) => estimateFigureWidth(value) + 2 * spacing.lg);
  const flexBasis = Math.max(TILE_MIN_WIDTH, ...tileWidths) * textScale;
  return (
    <Row gap="md" align="stretch" isWrapping>
      {figures.map(({ label, value }) => (
        <Tile key={label} label={label} style={[styles.tile, { flexBasis }]}>
          <Text variant="number">{value}</Text>
        </Tile>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
});
