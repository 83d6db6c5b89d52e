/**
 * One visible character: a flag, or a code point with its marks, skin tone, tags and joined emoji.
 * Hermes has no Intl.Segmenter. The repeat limit keeps a character limit a bound on size too.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\r\n|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D\p{S}?){0,6}/gu;

export const countCharacters = (text: string): number => text.match(CHARACTER_PATTERN)?.length ?? 0;

/** Unicode stores each script's digits as a contiguous run that starts at zero. */
const getDigitValue = (digit: string): number => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
};

/** Converts full-width characters and the decimal digits of any script to ASCII. */
export const normalizeDigits = (text: string): string =>
  text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
