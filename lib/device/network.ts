import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Calls `listener` when the device goes offline, comes online or moves to another network type. */
export const subscribeToNetworkChanges = (listener: () => void): (() => void) => {
  let lastState: NetworkState | undefined;

  void getNetworkStateAsync().then((state) => {
    lastState ??= state;
  });

  // Phones also report the unchanged state, both on subscription and as the signal varies.
  const subscription = addNetworkStateListener((state) => {
    const previousState = lastState ?? state;
    lastState = state;
    if (state.isConnected !== previousState.isConnected || state.type !== previousState.type) {
      listener();
    }
  });
  return () => subscription.remove();
};
