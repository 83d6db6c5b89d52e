import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '@/constants/storageKeys';

// Browsers have no secure store. AsyncStorage uses the origin's localStorage.
export const readToken = (): Promise<string | null> => AsyncStorage.getItem(STORAGE_KEYS.token);

export const writeToken = (token: string): Promise<void> =>
  AsyncStorage.setItem(STORAGE_KEYS.token, token);

export const deleteToken = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEYS.token);
