import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { readToken, writeToken } from '@/lib/device/token';
import { endSession, restoreSession, useSessionStore } from '../session';

beforeEach(async () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  await writeToken('token');
});

test('starts signed out when the token cannot be read', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  await restoreSession();

  expect(useSessionStore.getState()).toMatchObject({ token: null });
});

test('starts signed in when the drafts cannot be read', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database is corrupt'));

  await restoreSession();

  expect(useSessionStore.getState()).toMatchObject({ token: 'token' });
});

test('deletes the token when the cache cannot be deleted', async () => {
  await restoreSession();
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('Disk is full'));

  await expect(endSession('signedOut')).rejects.toThrow('Disk is full');

  expect(await readToken()).toBeNull();
});
