import { useLayoutEffect, type RefObject } from 'react';
import { TextInput } from 'react-native';

/** Resizes a textarea to fit `text`. */
export const useAutoHeight = (inputRef: RefObject<TextInput | null>, text: string): void => {
  useLayoutEffect(() => {
    const element: unknown = inputRef.current;
    if (!(element instanceof HTMLTextAreaElement)) return;
    element.style.setProperty('height', 'auto');
    element.style.setProperty('height', `${element.scrollHeight}px`);
  }, [inputRef, text]);
};
