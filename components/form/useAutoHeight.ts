import type { RefObject } from 'react';
import { TextInput } from 'react-native';

/** A multiline TextInput already grows with its text on phones. */
export const useAutoHeight: (inputRef: RefObject<TextInput | null>, text: string) => void = () =>
  undefined;
