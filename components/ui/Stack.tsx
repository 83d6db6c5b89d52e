import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '@/constants/theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Share of the parent's free space. */
  flex?: number;
}

export const Stack = ({ gap = 'md', align, justify, flex, style, ...viewProps }: StackProps) => (
  <View
    {...viewProps}
    style={[
      { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify, flex },
      style,
    ]}
  />
);
