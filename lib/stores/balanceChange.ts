import { memberRoutes } from '@hourkin/domain/api/members';
import {
  BalanceSnapshotSchema,
  getBalanceChange,
  type BalanceChange,
  type BalanceSnapshot,
} from '@hourkin/domain/balanceChange';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fetchQuery, getQuery, observeQuery } from '@/lib/api/queries';
import { useCacheStore } from './cache';
import { useSessionStore } from './session';

interface BalanceChangeState {
  /** The last totals that this device received. Stored, so that a change is shown exactly once. */
  latest: BalanceSnapshot | null;
  /** The totals from before `change`. A further credit extends a change that is still shown. */
  baseline: BalanceSnapshot | null;
  change: BalanceChange | null;
}

const INITIAL_STATE: BalanceChangeState = { latest: null, baseline: null, change: null };
const StoredStateSchema = v.object({ latest: BalanceSnapshotSchema });

export const useBalanceChangeStore = create<BalanceChangeState>()(
  persist(() => INITIAL_STATE, {
    name: 'hourkin.balance',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ latest }) => ({ latest }),
    merge: (storedState, state) =>
      v.is(StoredStateSchema, storedState) ? { ...state, latest: storedState.latest } : state,
  }),
);

const recordSnapshot = (snapshot: BalanceSnapshot): void => {
  useBalanceChangeStore.setState((state) => {
    const baseline = state.change ? state.baseline : state.latest;
    return { latest: snapshot, baseline, change: getBalanceChange(baseline, snapshot) };
  });
};

export const dismissBalanceChange = (): void => {
  useBalanceChangeStore.setState({ change: null });
};

/**
 * Records each server response for the member's own profile until the returned function is called.
 * The copy that is already cached is ignored, because it may be older than `latest`.
 */
export const watchBalance = (communityId: string, userId: string): (() => void) => {
  const query = getQuery(memberRoutes.getMember, { params: { id: communityId, user_id: userId } });
  const unsubscribe = useCacheStore.subscribe(({ entries }, previousState) => {
    if (entries[query.url] === previousState.entries[query.url]) return;
    const snapshot = v.safeParse(BalanceSnapshotSchema, entries[query.url]?.data);
    if (snapshot.success) recordSnapshot(snapshot.output);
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
  if (previousState.token && !token) useBalanceChangeStore.setState(INITIAL_STATE);
});
