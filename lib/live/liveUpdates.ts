import { communityRoutes } from '@hourkin/domain/api/communities';
import type { Change } from '@hourkin/domain/changes';
import { AppState } from 'react-native';
import { handleErrorResponse } from '@/lib/api/client';
import { invalidateQueries } from '@/lib/api/queries';
import { subscribeToNetworkChanges } from '@/lib/device/network';
import { openChangeStream } from './changeStream';
import { scheduleRefetch } from './refetchScheduler';
import { emitChange, emitReconnect } from './subscriptions';

const handleChange = (change: Change): void => {
  scheduleRefetch(change.kind);
  emitChange(change);
};

/** A change that was committed between the last fetch and this connection was never announced. */
const handleConnect = (): void => {
  invalidateQueries('all');
  emitReconnect();
};

/** Keeps the queries on screen current until the returned function is called. */
export const startLiveUpdates = (communityId: string, token: string): (() => void) => {
  let closeStream: (() => void) | undefined;
  let isInBackground = AppState.currentState === 'background';

  const handleStreamError = (status: number, text: string) => {
    handleErrorResponse(communityRoutes.streamChanges, status, text, token);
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
    // This does not wait for the stream, which a proxy may block and which fails while offline.
    if (!isInBackground) invalidateQueries('all');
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
    // This community's changes are no longer announced, so its screens must refetch when reopened.
    invalidateQueries('all');
  };
};
