import type { Request } from 'express';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '../i18n';

export const getRequestLanguage = (request: Request): Language => {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === acceptedLanguage) ?? DEFAULT_LANGUAGE;
};
