export const useLiveUpdates = (): void => undefined;
