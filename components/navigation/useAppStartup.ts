import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { useEffect, useState } from 'react';
import { getQuery, prefetchQuery } from '@/lib/api/queries';
import { restoreSession, useHasSession, useSessionStore } from '@/lib/stores/session';
import { loadAccountScreens, useAccountScreensStore } from './AccountScreensLoader';

const loadStartupData = async (): Promise<void> => {
  await restoreSession();
  if (useSessionStore.getState().token === null) return;
  await Promise.all([
    loadAccountScreens(),
    prefetchQuery(getQuery(authRoutes.getCurrentUser, {})),
    prefetchQuery(getQuery(communityRoutes.listCommunities, {})),
  ]);
};

/**
 * True once the guards have what they wait for, and throws if the account screens cannot load.
 * Mount no navigator before that: while a guard withholds a nested navigator, expo-router replaces
 * the URL with that of the navigator's first screen, which a reload would then open.
 */
export const useAppStartup = (): boolean => {
  const [isComplete, setIsComplete] = useState(false);
  const hasSession = useHasSession();
  const { screens, error } = useAccountScreensStore();
  const hasSignedInWithoutScreens = isComplete && hasSession && !screens;

  useEffect(() => {
    void loadStartupData().then(() => setIsComplete(true));
  }, []);

  useEffect(() => {
    if (hasSignedInWithoutScreens) void loadAccountScreens();
  }, [hasSignedInWithoutScreens]);

  if (error) throw error;
  return isComplete;
};
