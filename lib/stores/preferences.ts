import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { TEXT_SIZES, type TextSize } from '@/constants/theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const storedPreferencesSchema = v.object({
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
      name: 'hourkin.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState, currentState) => {
        const result = v.safeParse(storedPreferencesSchema, storedState);
        return result.success ? { ...currentState, ...result.output } : currentState;
      },
    },
  ),
);
