import { Platform } from 'react-native';

/**
 * Downloads the scripts of routes ahead of a navigation, on the web. A route that is already loaded
 * renders at once, whereas React keeps a Suspense fallback on screen for at least 300 ms.
 */
export const preloadRoutes = (importers: readonly (() => Promise<unknown>)[]): void => {
  if (Platform.OS !== 'web') return;
  // After a failure, the navigation requests the script again.
  for (const importRoute of importers) importRoute().catch(() => undefined);
};
