const RELOADED_CHUNK_KEY = 'hourkin.reloadedChunk';

/** True for the error that Expo throws on the web when a lazily loaded script does not arrive. */
export const isMissingChunkError = (error: Error): boolean => error.name === 'AsyncRequireError';

/**
 * A tab that stays open across a release asks for scripts that no longer exist, and a reload
 * moves it to the new release. Each script causes one reload at most, so this cannot loop.
 */
export const reloadOnceForChunk = (error: Error): void => {
  if (sessionStorage.getItem(RELOADED_CHUNK_KEY) === error.message) return;
  sessionStorage.setItem(RELOADED_CHUNK_KEY, error.message);
  if (navigator.onLine || navigator.serviceWorker?.controller) location.reload();
};
