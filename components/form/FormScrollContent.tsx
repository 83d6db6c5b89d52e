import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/constants/theme';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface FormScrollContentProps {
  scrollViewRef: RefObject<ScrollView | null>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The child of a ScrollView. It scrolls to invalid fields that phones cannot focus. */
export const FormScrollContent = ({ scrollViewRef, style, children }: FormScrollContentProps) => {
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollViewRef);

  const scrollToView = (view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xl) }),
    );
  };

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </View>
  );
};
