import '@/lib/i18n';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SplashView } from '@/components/brand/SplashView';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useAppStartup } from '@/components/navigation/useAppStartup';
import { SystemAppearance } from '@/components/ui/SystemAppearance';
import { ToastViewport } from '@/components/ui/ToastViewport';
import { fontAssets } from '@/constants/theme';
import { TextScaleProvider } from '@/contexts/TextScaleContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useCrashReports } from '@/hooks/useCrashReports';
import { useLanguageSync } from '@/hooks/useLanguageSync';

export { ErrorScreen as ErrorBoundary } from '@/components/ui/ErrorScreen';

void SplashScreen.preventAutoHideAsync();

const RootLayout = () => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isStartupComplete = useAppStartup();
  const isLanguageReady = useLanguageSync();
  const isReady = isStartupComplete && isLanguageReady && (areFontsLoaded || fontError !== null);
  useCrashReports();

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
