import { StyleSheet } from 'react-native';
import { useTextScale } from '@/contexts/TextScaleContext';
import { Stack, type StackProps } from './Stack';

/** The text of a wrapping row. With large text it moves wide siblings onto a line of their own. */
export const RowBody = ({ gap = 'none', children }: Pick<StackProps, 'gap' | 'children'>) => {
  const { isNarrow } = useTextScale();
  return (
    <Stack gap={gap} flex={1} style={isNarrow && styles.wide}>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  wide: { minWidth: '70%' },
});
