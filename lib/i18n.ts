import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from '@/constants/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** The tag for dates and numbers: the device's regional variant of the display language. */
export const getFormatLocale = (): string =>
  getLocales().find((locale) => locale.languageCode === i18n.language)?.languageTag ??
  i18n.language;
