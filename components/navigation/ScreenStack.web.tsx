import { Stack } from 'expo-router';
import { useTheme } from '@/contexts/ThemeContext';
import type { ScreenStackProps } from './ScreenStack';
import { ScreenVisibility } from './ScreenVisibility';

export const ScreenStack = ({ screenLayout }: ScreenStackProps) => {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={(props) => (
        <ScreenVisibility>{screenLayout?.(props) ?? props.children}</ScreenVisibility>
      )}
      screenOptions={{
        headerShown: false,
        // The default presentation would give a covered screen `display: none`.
        presentation: 'transparentModal',
        contentStyle: { backgroundColor: colors.canvas },
      }}
    />
  );
};
