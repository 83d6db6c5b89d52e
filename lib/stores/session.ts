import { authRoutes, type SignInResult } from '@hourkin/domain/api/auth';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { deleteToken, readToken, writeToken } from '@/lib/device/token';
import { storeEntry } from './cache';
import { deleteCache, openCache } from './cachePersistence';
import { loadDrafts } from './drafts';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  selectedCommunityId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  selectedCommunityId: null,
}));

/** Loads the token, the cache and the drafts from the device at start-up. */
export const restoreSession = async (): Promise<void> => {
  const [token, selectedCommunityId] = await Promise.all([
    readToken(),
    AsyncStorage.getItem(STORAGE_KEYS.selectedCommunity),
    loadDrafts(),
  ]);
  if (token) await openCache(token);
  useSessionStore.setState({ isRestored: true, token, selectedCommunityId });
};

export const selectCommunity = (communityId: string | null): void => {
  useSessionStore.setState({ selectedCommunityId: communityId });
  if (communityId) void AsyncStorage.setItem(STORAGE_KEYS.selectedCommunity, communityId);
  else void AsyncStorage.removeItem(STORAGE_KEYS.selectedCommunity);
};

export const startSession = async ({ token, user }: SignInResult): Promise<void> => {
  // Entering a mailed code while signed in returns the current token.
  if (token !== useSessionStore.getState().token) {
    await writeToken(token);
    await openCache(token);
    selectCommunity(null);
  }
  const userRoute = authRoutes.getCurrentUser;
  storeEntry(buildRouteUrl(userRoute, {}), userRoute.resource, user);
  useSessionStore.setState({ token });
};

/** Removes the token and the cache from the device. Drafts are kept. */
export const endSession = async (): Promise<void> => {
  const { token } = useSessionStore.getState();
  useSessionStore.setState({ token: null });
  selectCommunity(null);
  await deleteCache();
  // Another browser tab may have stored a newer token.
  if ((await readToken()) === token) await deleteToken();
};
