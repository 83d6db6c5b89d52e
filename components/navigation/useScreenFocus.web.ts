import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';

/** Moves keyboard focus to the title of a new screen, or back to where it was on an earlier one. */
export const useScreenFocus = (titleRef: RefObject<Text | null>): void => {
  const isFocused = useIsFocused();
  const lastTargetRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const title: unknown = titleRef.current;
    if (!isFocused || !(title instanceof HTMLElement)) return;
    const screen = title.closest('main');
    if (!screen) return;
    title.setAttribute('tabindex', '-1');

    // An `autoFocus` input and an open sheet keep the focus.
    const isFocusPlaced = () =>
      screen.contains(document.activeElement) || document.activeElement?.closest('[aria-modal]');
    for (const target of [lastTargetRef.current, title]) {
      if (!isFocusPlaced()) target?.focus({ preventScroll: true });
    }

    const rememberTarget = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement) lastTargetRef.current = target;
    };
    screen.addEventListener('focusin', rememberTarget);
    return () => screen.removeEventListener('focusin', rememberTarget);
  }, [isFocused, titleRef]);
};
