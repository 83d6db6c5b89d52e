import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '@/lib/stores/language';

/**
 * Applies the language preference at start-up and whenever the device's languages change.
 * Returns false until the first attempt has finished.
 */
export const useLanguageSync = (): boolean => {
  const deviceLocales = useLocales();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // If the translations cannot be downloaded, the app continues in the current language.
    const markReady = () => setIsReady(true);
    restoreLanguage().then(markReady, markReady);
  }, [deviceLocales]);

  return isReady;
};
