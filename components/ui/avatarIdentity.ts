import { avatarColors } from '@/constants/colors';

// A letter or digit with its combining marks. Hermes has no Intl.Segmenter.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** The initials of the first and last words of `displayName`; empty if it has no letters. */
export const getInitials = (displayName: string): string[] =>
  displayName
    .split(/\s+/)
    .flatMap((word) => INITIAL_PATTERN.exec(word)?.[0].toUpperCase() ?? [])
    .filter((_initial, index, initials) => index === 0 || index === initials.length - 1);

export const getAvatarColor = (displayName: string): string => {
  const checksum = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
};
