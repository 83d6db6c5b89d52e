import { expect, test } from 'vitest';
import { resolveLocale } from '../languages';

test.each([
  [['es-MX', 'en-US'], 'es-MX'],
  [['ca-ES', 'es-ES'], 'es-ES'],
  [['ES-mx'], 'es-MX'],
  [['es-419'], 'es-419'],
  [['es-Latn-US'], 'es-US'],
  [['en-u-hc-h23'], 'en'],
  [['en-US@posix'], 'en-US'],
  [['est', 'fr', '*'], 'en'],
  [[], 'en'],
])('resolveLocale(%j) is %s', (languageTags, expected) => {
  expect(resolveLocale(languageTags).locale).toBe(expected);
});

test('a chosen language takes its region from the matching tag', () => {
  expect(resolveLocale(['en-US', 'es-MX'], ['es'])).toEqual({ language: 'es', locale: 'es-MX' });
});

test('a chosen language has no region when no tag matches', () => {
  expect(resolveLocale(['en-GB'], ['es'])).toEqual({ language: 'es', locale: 'es' });
});
