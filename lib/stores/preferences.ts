import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { TEXT_SIZES, type TextSize } from '@/constants/theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

const StoredPreferencesSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  textSize: v.fallback(v.picklist(TEXT_SIZES), 'standard'),
});

interface PreferencesState {
  theme: ThemePreference;
  setTheme: (theme: ThemePreference) => void;
  textSize: TextSize;
  setTextSize: (textSize: TextSize) => void;
}

/** Device-level preferences; they survive sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      theme: 'system',
      setTheme: (theme) => set({ theme }),
      textSize: 'standard',
      setTextSize: (textSize) => set({ textSize }),
    }),
    {
      name: STORAGE_KEYS.preferences,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState, currentState) => {
        const result = v.safeParse(StoredPreferencesSchema, storedState);
        return result.success ? { ...currentState, ...result.output } : currentState;
      },
    },
  ),
);
