import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ScreenStackProps } from './ScreenStack';

interface StackedScreenProps {
  children: ReactNode;
}

const StackedScreen = ({ children }: StackedScreenProps) => {
  const isFocused = useIsFocused();
  return <View style={[styles.screen, !isFocused && styles.covered]}>{children}</View>;
};

/**
 * A covered screen is hidden but keeps its layout. The default presentation sets `display: none`,
 * under which FlashList measures every row as 0 high, renders them all and loses its scroll offset.
 */
export const ScreenStack = ({ screenLayout }: ScreenStackProps) => {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={(props) => (
        <StackedScreen>{screenLayout?.(props) ?? props.children}</StackedScreen>
      )}
      screenOptions={{
        headerShown: false,
        presentation: 'transparentModal',
        contentStyle: { backgroundColor: colors.canvas },
      }}
    />
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' },
});
