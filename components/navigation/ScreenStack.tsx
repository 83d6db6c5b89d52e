import { Stack } from 'expo-router';
import { useTheme } from '@/contexts/ThemeContext';

/** A stack navigator without the native header, which the screen frame replaces. */
export const ScreenStack = () => {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
    />
  );
};
