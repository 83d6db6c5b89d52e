export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

/** A language with an optional region, such as `es-MX`. The region decides dates and numbers. */
export type Locale = Language | `${Language}-${string}`;

/** Matches the language and the region of a BCP 47 tag, and skips a script between them. */
const LANGUAGE_TAG_PATTERN = /^([a-z]+)(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3})\b)?/;

/** The first of `languageTags` that is in one of `languages`, or else the first of `languages`. */
export const resolveLocale = (
  languageTags: readonly string[],
  languages: readonly [Language, ...Language[]] = LANGUAGES,
): { language: Language; locale: Locale } => {
  for (const languageTag of languageTags) {
    const [, languageCode, region] = LANGUAGE_TAG_PATTERN.exec(languageTag.toLowerCase()) ?? [];
    const language = languages.find((candidate) => candidate === languageCode);
    if (language) {
      return { language, locale: region ? `${language}-${region.toUpperCase()}` : language };
    }
  }
  return { language: languages[0], locale: languages[0] };
};
