import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferencesStore } from '@/lib/stores/preferences';

/** Applies the theme to what the platform draws: status bar, keyboard, pickers and scrollbars. */
export const SystemAppearance = () => {
  const { colors, scheme } = useTheme();
  const preference = usePreferencesStore((state) => state.theme);

  useEffect(() => {
    void setBackgroundColorAsync(colors.canvas);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [colors.canvas, preference, scheme]);

  return <StatusBar style={STATUS_BAR_STYLES[scheme]} />;
};

const STATUS_BAR_STYLES = { light: 'dark', dark: 'light' } as const;
