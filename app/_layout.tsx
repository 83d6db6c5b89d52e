import '@/lib/i18n';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SplashView } from '@/components/brand/SplashView';
import { loadAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { SystemAppearance } from '@/components/ui/SystemAppearance';
import { ToastViewport } from '@/components/ui/ToastViewport';
import { fontAssets } from '@/constants/theme';
import { TextScaleProvider } from '@/contexts/TextScaleContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useCrashReports } from '@/hooks/useCrashReports';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { restoreSession, useHasSession, useSessionStore } from '@/lib/stores/session';

export { ErrorScreen as ErrorBoundary } from '@/components/ui/ErrorScreen';

void SplashScreen.preventAutoHideAsync();

const RootLayout = () => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isLanguageReady = useLanguageSync();
  const isReady = isSessionRestored && isLanguageReady && (areFontsLoaded || fontError !== null);
  const hasSession = useHasSession();
  useCrashReports();

  useEffect(() => {
    void restoreSession();
  }, []);

  useEffect(() => {
    if (hasSession) void loadAccountScreens();
  }, [hasSession]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <ThemeProvider>
      <SystemAppearance />
      <TextScaleProvider>
        <ToastProvider>
          {isReady ? <ScreenStack /> : <SplashView />}
          <ToastViewport />
        </ToastProvider>
      </TextScaleProvider>
    </ThemeProvider>
  );
};

export default RootLayout;
