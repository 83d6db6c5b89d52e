import { LANGUAGES, resolveLocale } from '@hourkin/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { invalidateQueries } from '@/lib/api/queries';
import { getDeviceLanguageTags, i18n, loadTranslations } from '@/lib/i18n';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** The preference belongs to the device, so it survives sign-out. */
export const useLanguageStore = create<{ preference: LanguagePreference }>(() => ({
  preference: 'system',
}));

const applyPreference = async (preference: LanguagePreference): Promise<void> => {
  useLanguageStore.setState({ preference });
  const { language, locale } = resolveLocale(
    getDeviceLanguageTags(),
    preference === 'system' ? LANGUAGES : [preference],
  );
  await loadTranslations(language);

  const isSuperseded = preference !== useLanguageStore.getState().preference;
  if (isSuperseded || locale === i18n.language) return;

  await i18n.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = language;
  // Responses contain translated text, such as the label of a deleted account.
  invalidateQueries('all');
};

/** Applies the stored preference. Rejects if its translations cannot be loaded. */
export const restoreLanguage = async (): Promise<void> => {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEYS.language);
  await applyPreference(LANGUAGE_PREFERENCES.find((value) => value === storedValue) ?? 'system');
};

/** Rejects, and keeps the previous preference, if the translations cannot be loaded. */
export const selectLanguage = async (preference: LanguagePreference): Promise<void> => {
  const previousState = useLanguageStore.getState();
  try {
    await applyPreference(preference);
  } catch (error) {
    useLanguageStore.setState(previousState);
    throw error;
  }
  await AsyncStorage.setItem(STORAGE_KEYS.language, useLanguageStore.getState().preference);
};
