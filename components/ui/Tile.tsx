import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from './Card';
import type { OptionalPressProps } from './PressArea';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TileLabel } from './TileLabel';

interface TileProps extends OptionalPressProps {
  label: string;
  /** A string is shown as a muted caption. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Tile = ({ label, trailing, children, ...cardProps }: TileProps) => (
  <Card {...cardProps}>
    <Stack gap="sm">
      <Row justify="space-between" isWrapping>
        <TileLabel label={label} />
        {typeof trailing === 'string' ? (
          <Text variant="caption" color="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {children}
    </Stack>
  </Card>
);
