import { useLayoutEffect, type RefObject } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { useTextScale } from '@/contexts/TextScaleContext';

/** Resizes a textarea to fit `text`. */
export const useAutoHeight = (inputRef: RefObject<TextInput | null>, text: string): void => {
  const { width } = useWindowDimensions();
  const { textScale } = useTextScale();
  useLayoutEffect(() => {
    const element: unknown = inputRef.current;
    if (!(element instanceof HTMLTextAreaElement)) return;
    element.style.setProperty('height', 'auto');
    element.style.setProperty('height', `${element.scrollHeight}px`);
  }, [inputRef, text, textScale, width]);
};
