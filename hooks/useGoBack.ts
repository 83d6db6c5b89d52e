import { useRouter, type Href } from 'expo-router';

/** Goes back one screen, or to `fallbackHref` when there is no history, as after a reload. */
export const useGoBack = (fallbackHref: Href = '/'): (() => void) => {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
};
