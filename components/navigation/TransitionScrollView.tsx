import { startTransition } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 48;

/** Makes the renders that `onScroll` causes a transition, which React spreads over frames. */
export const TransitionScrollView = ({ onScroll, ...scrollViewProps }: ScrollViewProps) => (
  <ScrollView
    {...scrollViewProps}
    scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
    onScroll={(event) => startTransition(() => onScroll?.(event))}
  />
);
