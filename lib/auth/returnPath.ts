import * as v from 'valibot';
import { buildDraftKey, readDraft, removeDraft, writeDraft } from '@/lib/stores/drafts';

// It is stored on the device, not in the URL, because a mailed link opens in a new tab.
const STORAGE_KEY = buildDraftKey('anonymous', 'returnPath');
const LIFETIME_MS = 60 * 60 * 1000;
const DEFAULT_PATH = '/communities';

const StoredPathSchema = v.object({ path: v.string(), expiresAt: v.number() });

/** Remembers the in-app `path` that a signed-out visitor tried to open. */
export const saveReturnPath = (path: string): void => {
  void writeDraft(STORAGE_KEY, { path, expiresAt: Date.now() + LIFETIME_MS });
};

export const removeReturnPath = (): void => void removeDraft(STORAGE_KEY);

/** Returns the saved path once. Without one, returns the Community Picker's path. */
export const consumeReturnPath = (): string => {
  const stored = readDraft(STORAGE_KEY, StoredPathSchema);
  removeReturnPath();
  return stored && stored.expiresAt > Date.now() ? stored.path : DEFAULT_PATH;
};
