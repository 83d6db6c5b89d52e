import type { RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ListCellProps extends ViewProps {
  index: number;
  /** FlashList reads only the size. */
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
  ref: RefObject<View | null>;
}

/** Phones derive the focus order from each view's position, so a cell needs no reordering. */
export const ListCell = (props: ListCellProps) => <View {...props} />;
