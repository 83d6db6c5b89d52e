import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { observeQuery, prefetchQuery, type Query } from '@/lib/api/queries';

/**
 * Observes `query` while the screen is focused, and prefetches it for an unfocused screen. It uses
 * listeners because `useIsFocused` renders the caller again at every navigation, and
 * `useFocusEffect` does so after every mount.
 */
export const useQueryObserver = (query: Query | null): void => {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!query) return;
    let stopObserving: (() => void) | undefined;
    const handleFocus = () => {
      stopObserving ??= observeQuery(query);
    };
    const handleBlur = () => {
      stopObserving?.();
      stopObserving = undefined;
    };

    if (!navigation || navigation.isFocused()) handleFocus();
    else void prefetchQuery(query);
    const removeFocusListener = navigation?.addListener('focus', handleFocus);
    const removeBlurListener = navigation?.addListener('blur', handleBlur);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      handleBlur();
    };
  }, [navigation, query]);
};
