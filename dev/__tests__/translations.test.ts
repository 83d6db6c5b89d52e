import { describe, expect, test } from 'vitest';
import { english as serverEnglish } from '../../backend/src/locales/en';
import { spanish as serverSpanish } from '../../backend/src/locales/es';
import { english as appEnglish } from '../../constants/locales/en';
import { spanish as appSpanish } from '../../constants/locales/es';

/** Lists `[dotted key, text]` pairs. */
const listEntries = (resources, prefix = '') =>
  Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

/** The distinct placeholders, with their formats, and tags of `text`. */
const listPlaceholders = (text) => [...new Set(text.match(/{{.+?}}|<.+?>/g))].sort();

const listMissingPluralKeys = (texts, language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...texts.keys()]
    .filter((key) => /_(one|other)$/.test(key))
    .flatMap((key) => pluralCategories.map((category) => key.replace(/[a-z]+$/, category)))
    .filter((key) => !texts.has(key));
};

describe.each([
  ['app', appEnglish, appSpanish],
  ['server', serverEnglish, serverSpanish],
])('the %s', (_name, english, spanish) => {
  const englishTexts = new Map(listEntries(english));
  const spanishTexts = new Map(listEntries(spanish));
  const getEnglishText = (key) =>
    englishTexts.get(key) ?? englishTexts.get(key.replace(/_many$/, '_other'));

  test('has Spanish text for every English key', () => {
    expect([...englishTexts.keys()].filter((key) => !spanishTexts.get(key))).toEqual([]);
  });

  test('has no key that exists only in Spanish', () => {
    expect([...spanishTexts.keys()].filter((key) => !getEnglishText(key))).toEqual([]);
  });

  test('has the same placeholders and tags in both languages', () => {
    for (const [key, text] of spanishTexts) {
      expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(getEnglishText(key) ?? ''));
    }
  });

  test('has every English plural form', () => {
    expect(listMissingPluralKeys(englishTexts, 'en')).toEqual([]);
  });

  test('has every Spanish plural form', () => {
    expect(listMissingPluralKeys(spanishTexts, 'es')).toEqual([]);
  });
});
