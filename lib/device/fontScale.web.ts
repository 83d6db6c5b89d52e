import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

const getFontScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** No event reports a change of the setting, but an element that is sized in `rem` resizes. */
const subscribeToFontScale = (onChange: () => void) => {
  const probe = document.createElement('div');
  probe.style.cssText = 'position: absolute; top: 0; width: 1rem';
  document.body.append(probe);
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
};

/** The browser's font size setting, which react-native-web ignores because it writes pixels. */
export const useSystemFontScale = (): number =>
  useSyncExternalStore(subscribeToFontScale, getFontScale);
