import {
  BalanceSnapshotSchema,
  walletRoutes,
  type BalanceSnapshot,
} from '@hourkin/domain/api/wallet';
import { getBalanceChange, type BalanceChange } from '@hourkin/domain/balanceChange';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { fetchQuery, getQuery, observeQuery } from '@/lib/api/queries';
import { useCacheStore } from './cache';
import { useSessionStore } from './session';

interface BalanceChangeState {
  /** The last snapshot received, by community id. Stored, so that a change is shown only once. */
  snapshots: Record<string, BalanceSnapshot>;
  /** The snapshot from before `change`. A further credit extends a change that is still shown. */
  baseline: BalanceSnapshot | null;
  change: BalanceChange | null;
}

const INITIAL_STATE: BalanceChangeState = { snapshots: {}, baseline: null, change: null };
const StoredStateSchema = v.object({ snapshots: v.record(v.string(), BalanceSnapshotSchema) });

export const useBalanceChangeStore = create<BalanceChangeState>()(
  persist(() => INITIAL_STATE, {
    name: STORAGE_KEYS.balanceSnapshots,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ snapshots }) => ({ snapshots }),
    merge: (storedState, state) =>
      v.is(StoredStateSchema, storedState)
        ? { ...state, snapshots: { ...storedState.snapshots, ...state.snapshots } }
        : state,
  }),
);

const recordSnapshot = (communityId: string, snapshot: BalanceSnapshot): void => {
  useBalanceChangeStore.setState((state) => {
    const baseline = state.change ? state.baseline : (state.snapshots[communityId] ?? null);
    return {
      snapshots: { ...state.snapshots, [communityId]: snapshot },
      baseline,
      change: baseline && getBalanceChange(baseline, snapshot),
    };
  });
};

export const dismissBalanceChange = (): void => {
  useBalanceChangeStore.setState({ change: null });
};

/**
 * Records each snapshot that the server sends until the returned function is called. The copy
 * that is already cached is ignored, because it may be older than the stored snapshot.
 */
export const watchBalance = (communityId: string): (() => void) => {
  const query = getQuery(walletRoutes.getBalanceSnapshot, { params: { id: communityId } });
  const unsubscribe = useCacheStore.subscribe(({ entries }, previousState) => {
    if (entries[query.url] === previousState.entries[query.url]) return;
    const snapshot = entries[query.url]?.data;
    if (v.is(BalanceSnapshotSchema, snapshot)) recordSnapshot(communityId, snapshot);
  });
  const stopObserving = observeQuery(query);
  void fetchQuery(query);

  return () => {
    unsubscribe();
    stopObserving();
    dismissBalanceChange();
  };
};

useSessionStore.subscribe(({ token }, previousState) => {
  const hasSessionEnded = previousState.token !== null && token !== previousState.token;
  if (hasSessionEnded) useBalanceChangeStore.setState(INITIAL_STATE);
});
