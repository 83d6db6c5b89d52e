import { useEffect, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';
import { spacing } from '@/constants/theme';

const scrollToFocusedInput = (scrollView: ScrollView): void => {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const hiddenHeight =
    input.getBoundingClientRect().bottom + spacing.md - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
};

/** When the keyboard shortens a ScrollView, Android keeps the focused input in view and iOS does not. */
export const useScrollToFocusedInput = (scrollViewRef: RefObject<ScrollView | null>): void => {
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
};
