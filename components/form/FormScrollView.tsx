import { createContext, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A ScrollView that its fields can scroll. Phones do so by themselves only for text inputs. */
export const FormScrollView = ({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = (view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xl) }),
    );
  };

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
};
