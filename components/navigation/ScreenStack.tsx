import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '@/contexts/ThemeContext';

export type ScreenStackProps = Pick<ComponentProps<typeof Stack>, 'screenLayout'>;

/** A stack navigator without the native header, which the screen frame replaces. */
export const ScreenStack = ({ screenLayout }: ScreenStackProps) => {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
    />
  );
};
