import { DEFAULT_LANGUAGE, resolveLocale, type Language } from '@hourkin/domain/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { english } from '@/constants/locales/en';
import { guestEnglish } from '@/constants/locales/en/guest';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const getDeviceLanguageTags = (): string[] =>
  getLocales().map(({ languageTag }) => languageTag);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: guestEnglish } },
  // With a region in `lng`, i18next formats interpolated numbers for that region.
  lng: resolveLocale(getDeviceLanguageTags(), [DEFAULT_LANGUAGE]).locale,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** The tag for dates and numbers: the device's regional variant of the display language. */
export const getFormatLocale = (): string => i18n.language;

/** English loads with the screens. On the web, Spanish is a separate download, which can fail. */
export const loadTranslations = async (language: Language): Promise<void> => {
  if (language === 'en') return;
  const { spanish } = await import('@/constants/locales/es');
  i18n.addResourceBundle('es', 'translation', spanish);
};
