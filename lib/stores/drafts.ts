import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { STORAGE_KEYS } from '@/constants/storageKeys';

/**
 * Unsent user input as JSON text, by storage key. Each draft is stored under its own key, so
 * two browser tabs do not overwrite each other's drafts.
 */
export const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

export const buildDraftKey = (userId: string, ...segments: string[]): string =>
  STORAGE_KEYS.draftPrefix + [userId, ...segments].join('.');

const listStoredDraftKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEYS.draftPrefix));

export const loadDrafts = async (): Promise<void> => {
  const entries = await AsyncStorage.multiGet(await listStoredDraftKeys());
  useDraftStore.setState(
    Object.fromEntries(entries.map(([key, json]) => [key, json ?? undefined])),
    true,
  );
};

/** Reads `key` from storage again, where another browser tab may have changed or removed it. */
export const reloadDraft = async (key: string): Promise<void> => {
  useDraftStore.setState({ [key]: (await AsyncStorage.getItem(key)) ?? undefined });
};

/** Returns undefined when `key` has no draft or the draft does not match `schema`. */
export const readDraft = <Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined => {
  const json = useDraftStore.getState()[key];
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
};

export const writeDraft = (key: string, value: unknown): Promise<void> => {
  const json = JSON.stringify(value);
  useDraftStore.setState({ [key]: json });
  return AsyncStorage.setItem(key, json);
};

export const removeDraft = (key: string): Promise<void> => {
  useDraftStore.setState({ [key]: undefined });
  return AsyncStorage.removeItem(key);
};

export const removeUserDrafts = async (userId: string): Promise<void> => {
  const keys = await listStoredDraftKeys();
  await Promise.all(keys.filter((key) => key.startsWith(buildDraftKey(userId))).map(removeDraft));
};
