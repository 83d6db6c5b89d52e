import * as SecureStore from 'expo-secure-store';
import { STORAGE_KEYS } from '@/constants/storageKeys';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(STORAGE_KEYS.token);

export const writeToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(STORAGE_KEYS.token, token);

export const deleteToken = (): Promise<void> => SecureStore.deleteItemAsync(STORAGE_KEYS.token);
