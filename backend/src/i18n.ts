import { createInstance, type TFunction } from 'i18next';
import { english } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const LANGUAGES = ['en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: english } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // The server writes JSON, plain-text mail and PDF, never HTML.
  interpolation: { escapeValue: false },
});

export const getTranslator = (language: Language): TFunction => i18n.getFixedT(language);
