import * as v from 'valibot';
import { expect, it } from 'vitest';
import { InstantSchema, NameSchema } from '../fields';
import { getFieldErrors } from '../validation';

it.each([
  ['a letter with a combining accent', 'e\u0301'],
  ['a Devanagari syllable', 'कि'],
  ['a flag', '🇪🇸'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👨‍👩‍👧‍👦'],
])('counts %s as one character', (_name, character) => {
  expect(v.is(NameSchema, character.repeat(60))).toBe(true);
  expect(v.is(NameSchema, character.repeat(61))).toBe(false);
});

it('rejects an unbounded run of combining marks', () => {
  expect(v.is(NameSchema, `e${'\u0301'.repeat(1000)}`)).toBe(false);
});

it('passes the character limit to the message', () => {
  const { issues } = v.safeParse(v.object({ name: NameSchema }), { name: 'a'.repeat(61) });

  expect(getFieldErrors(issues, (key, { limit }) => `${key} ${limit}`)).toEqual({
    name: 'too_long 60',
  });
});

it('accepts an instant without seconds', () => {
  expect(v.parse(InstantSchema, '2027-03-14T01:30-05:00')).toBe('2027-03-14T06:30:00.000Z');
});
