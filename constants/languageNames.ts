import type { Language } from '@hourkin/domain/languages';

/** Each name is in its own language, so that it is readable whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
