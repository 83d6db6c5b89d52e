import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** Fills its parent. Reserved for navigation bars and toasts. */
export const FrostedBackground = () => {
  const { colors, scheme } = useTheme();
  return (
    <BlurView tint={scheme} intensity={70} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.frost }]} />
    </BlurView>
  );
};
