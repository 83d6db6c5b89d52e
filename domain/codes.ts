import { normalizeDigits } from './text';

export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;

/** Removes whitespace, dashes and invisible characters from a typed code and upper-cases it. */
export const normalizeCode = (text: string): string =>
  normalizeDigits(text)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
