import { DEFAULT_LANGUAGE, type Locale } from '@hourkin/domain/languages';
import { createInstance, type TFunction } from 'i18next';
import { english } from './locales/en';
import { spanish } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // The server writes JSON, plain-text mail and PDF, never HTML.
  interpolation: { escapeValue: false },
});

export const getTranslator = (locale: Locale): TFunction => i18n.getFixedT(locale);
