import { authRoutes, type SignInResult } from '@hourkin/domain/api/auth';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { deleteToken, readToken, writeToken } from '@/lib/device/token';
import { storeEntry } from './cache';
import { deleteCache, openCache } from './cachePersistence';
import { loadDrafts } from './drafts';

type SessionEndReason = 'expired' | 'signedOut';

interface SessionState {
  token: string | null;
  selectedCommunityId: string | null;
  /** The community that the user lost while it was selected, until they select another. */
  lostCommunityName: string | null;
  /** Why the previous session ended, if it ended since the app started. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  selectedCommunityId: null,
  lostCommunityName: null,
  endReason: null,
}));

export const useHasSession = (): boolean => useSessionStore((state) => state.token !== null);

/**
 * Loads the token, the cache and the drafts from the device at start-up. A value that cannot be
 * read counts as absent, because the splash screen stays until this resolves.
 */
export const restoreSession = async (): Promise<void> => {
  const [token, selectedCommunityId] = await Promise.all([
    readToken().catch(() => null),
    AsyncStorage.getItem(STORAGE_KEYS.selectedCommunity).catch(() => null),
    loadDrafts().catch(() => undefined),
  ]);
  if (token) await openCache(token);
  useSessionStore.setState({ token, selectedCommunityId });
};

export const selectCommunity = (communityId: string | null): void => {
  useSessionStore.setState({ selectedCommunityId: communityId });
  if (communityId) void AsyncStorage.setItem(STORAGE_KEYS.selectedCommunity, communityId);
  else void AsyncStorage.removeItem(STORAGE_KEYS.selectedCommunity);
};

export const startSession = async ({ token, user }: SignInResult): Promise<void> => {
  const previousToken = useSessionStore.getState().token;
  // Entering a mailed code while signed in returns the current token.
  if (token !== previousToken) {
    await writeToken(token);
    await openCache(token);
    if (previousToken) selectCommunity(null);
  }
  const userRoute = authRoutes.getCurrentUser;
  storeEntry(buildRouteUrl(userRoute, {}), userRoute.resource, user);
  useSessionStore.setState({ token, endReason: null });
};

/** Another browser tab may have stored a newer token, which must stay. */
const deleteTokenIfEqual = async (token: string | null): Promise<void> => {
  if ((await readToken()) === token) await deleteToken();
};

/** Removes the token and the cache. Drafts stay, and so does the community that they are for. */
export const endSession = async (endReason: SessionEndReason = 'expired'): Promise<void> => {
  const { token } = useSessionStore.getState();
  // A sign-out overrides an expiry: a deleted account's stream can answer 401 first.
  if (token === null && endReason === 'expired') return;
  useSessionStore.setState({ token: null, lostCommunityName: null, endReason });
  await Promise.all([deleteCache(), deleteTokenIfEqual(token)]);
};
