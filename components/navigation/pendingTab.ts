import { Platform } from 'react-native';
import { create } from 'zustand';
import type { Tab } from './tabs';

/** The pressed tab, until the navigator has focused it. */
export const usePendingTab = create<Tab['name'] | null>(() => null);

/**
 * Shows the tab `name` in the next frame and calls `navigate` after that frame, because a
 * navigation renders every enclosing navigator again, which takes longer than showing the tab.
 */
export const showTabBeforeNavigating = (name: Tab['name'], navigate: () => void): void => {
  // Phones detach an unfocused tab, so only the navigation can show it.
  if (Platform.OS !== 'web') return navigate();

  usePendingTab.setState(name);
  requestAnimationFrame(() =>
    setTimeout(() => {
      navigate();
      usePendingTab.setState(null);
    }),
  );
};
