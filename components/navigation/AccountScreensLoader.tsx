import type { ReactNode } from 'react';
import { create } from 'zustand';
import type * as accountScreens from '@/components/accountScreens';
import { SplashView } from '@/components/brand/SplashView';

interface AccountScreensState {
  screens?: typeof accountScreens;
  error?: unknown;
}

interface AccountScreensLoaderProps {
  children: ReactNode;
}

// A store instead of Suspense, whose fallback React keeps on screen for at least 300 ms.
export const useAccountScreensStore = create<AccountScreensState>(() => ({}));

export const loadAccountScreens = async (): Promise<void> => {
  try {
    useAccountScreensStore.setState({ screens: await import('@/components/accountScreens') }, true);
  } catch (error) {
    useAccountScreensStore.setState({ error }, true);
  }
};

/** Renders `children` once `loadAccountScreens` has succeeded. */
export const AccountScreensLoader = ({ children }: AccountScreensLoaderProps) => {
  const { screens } = useAccountScreensStore();
  return screens ? children : <SplashView />;
};

export const useAccountScreens = (): typeof accountScreens => {
  const { screens } = useAccountScreensStore();
  if (!screens) throw new Error('useAccountScreens requires an AccountScreensLoader ancestor');
  return screens;
};
