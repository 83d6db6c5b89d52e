import type { Change } from '@hourkin/domain/changes';

const createEmitter = <Arguments extends unknown[]>() => {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe: (listener: (...values: Arguments) => void): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values: Arguments): void => listeners.forEach((listener) => listener(...values)),
  };
};

/** Raised for each change in the open community, before its queries are refetched. */
export const { subscribe: subscribeToChanges, emit: emitChange } = createEmitter<[Change]>();

/** Raised each time the stream connects, which proves that the server is reachable. */
export const { subscribe: subscribeToReconnect, emit: emitReconnect } = createEmitter<[]>();
