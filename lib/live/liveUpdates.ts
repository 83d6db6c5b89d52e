import type { Change, ChangeKind } from '@hourkin/domain/changes';
import { AppState } from 'react-native';
import { handleErrorResponse } from '@/lib/api/client';
import { invalidateQueries } from '@/lib/api/queries';
import { subscribeToNetworkChanges } from '@/lib/device/network';
import { openChangeStream } from './changeStream';
import { emitChange, emitReconnect } from './subscriptions';

/** Spreads the refetches of a large community over time, and merges a burst of changes. */
const MAX_REFETCH_DELAY_MS = 800;

/** A stream that connects this soon after a full fetch began does not cause a second one. */
const CONNECT_GRACE_PERIOD_MS = 400;

/** Keeps the queries on screen current until the returned function is called. */
export const startLiveUpdates = (communityId: string, token: string): (() => void) => {
  const pendingKinds = new Set<ChangeKind>();
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: (() => void) | undefined;
  let isInBackground = AppState.currentState === 'background';
  // Screens fetch their own data as they mount.
  let lastFullFetchAt = Date.now();

  const refetchAll = () => {
    lastFullFetchAt = Date.now();
    invalidateQueries('all');
  };

  const refetchPendingKinds = () => {
    invalidateQueries([...pendingKinds]);
    pendingKinds.clear();
  };

  const handleChange = (change: Change) => {
    if (pendingKinds.size === 0) {
      refetchTimer = setTimeout(refetchPendingKinds, Math.random() * MAX_REFETCH_DELAY_MS);
    }
    pendingKinds.add(change.kind);
    emitChange(change);
  };

  const handleConnect = () => {
    if (Date.now() - lastFullFetchAt > CONNECT_GRACE_PERIOD_MS) refetchAll();
    emitReconnect();
  };

  const handleStreamError = (status: number, text: string) => {
    handleErrorResponse(status, text, token);
    if (status === 404) invalidateQueries(['community']);
  };

  const restartStream = () => {
    closeStream?.();
    if (isInBackground) return;
    closeStream = openChangeStream({
      communityId,
      token,
      onConnect: handleConnect,
      onChange: handleChange,
      onErrorResponse: handleStreamError,
    });
  };

  const resynchronize = () => {
    restartStream();
    if (!isInBackground) refetchAll();
  };

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (isInBackground === (state === 'background')) return;
    isInBackground = !isInBackground;
    resynchronize();
  });
  const unsubscribeFromNetwork = subscribeToNetworkChanges(resynchronize);
  restartStream();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    closeStream?.();
    clearTimeout(refetchTimer);
    // This community's changes are no longer announced, so its screens must refetch when reopened.
    invalidateQueries('all');
  };
};
