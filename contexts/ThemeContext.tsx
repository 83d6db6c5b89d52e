import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from '@/constants/colors';
import { usePreferencesStore } from '@/lib/stores/preferences';

interface ThemeProviderProps {
  /** Forces a scheme on a subtree, such as the always-dark ink card. */
  scheme?: ColorScheme;
  children: ReactNode;
}

const SchemeContext = createContext<ColorScheme>('light');

export const ThemeProvider = ({ scheme, children }: ThemeProviderProps) => {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = preference === 'system' ? systemScheme : preference;
  return <SchemeContext value={scheme ?? preferredScheme}>{children}</SchemeContext>;
};

export const useTheme = (): { colors: Colors; scheme: ColorScheme } => {
  const scheme = use(SchemeContext);
  return { colors: colorsByScheme[scheme], scheme };
};
