import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import RootLayout from '@/app/_layout';
import AccountLayout from '@/app/(account)/_layout';
import PickerRoute from '@/app/(account)/communities';
import CreateCommunityRoute from '@/app/(account)/communities/new';
import SettingsRoute from '@/app/(account)/settings';
import SignInRoute from '@/app/sign-in';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { buildDraftKey, writeDraft } from '@/lib/stores/drafts';
import { endSession, useSessionStore } from '@/lib/stores/session';

const TOKEN = 'a-session-token';
const USER = {
  id: 'user-1',
  display_name: 'Walter Hughes',
  avatar_url: null,
  email: 'walter@example.org',
  email_confirmed: true,
  has_password: true,
  push_token: null,
  bio: '',
  offered_skills: [],
  created_at: '2027-01-01T00:00:00.000Z',
};
const RESPONSE_BODIES = {
  'POST /api/v1/auth/login': { token: TOKEN, user: USER, credentials_revoked: false },
  'GET /api/v1/me': USER,
  'GET /api/v1/communities': { items: [], next_cursor: null },
};

/** Answers 401 to any request that is not in RESPONSE_BODIES. */
const fakeFetch = async (url, { method }) => {
  const body = RESPONSE_BODIES[`${method} ${url.split('?')[0]}`];
  const error = { code: 'unauthenticated', message: 'Please sign in.' };
  return {
    ok: Boolean(body),
    status: body ? 200 : 401,
    text: async () => JSON.stringify(body ?? { error }),
  };
};

const renderApp = (initialUrl) =>
  renderRouter(
    {
      _layout: RootLayout,
      'sign-in': SignInRoute,
      '(account)/_layout': AccountLayout,
      '(account)/communities/index': PickerRoute,
      '(account)/communities/new': CreateCommunityRoute,
      '(account)/settings/index': SettingsRoute,
    },
    { initialUrl },
  );

const renderSignedIn = async (initialUrl) => {
  await SecureStore.setItemAsync(STORAGE_KEYS.token, TOKEN);
  renderApp(initialUrl);
};

const waitForScreen = (title) => screen.findByRole('heading', { name: title });

const readStoredText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  globalThis.fetch = fakeFetch;
  await endSession();
  await AsyncStorage.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
});

it("signs in with the keyboard's return key and keeps the token in the secure store", async () => {
  renderApp('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await waitForScreen('Your communities');
  expect(await SecureStore.getItemAsync(STORAGE_KEYS.token)).toBe(TOKEN);
});

it('keeps a draft when a 401 opens Sign in', async () => {
  await renderSignedIn('/communities/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Orchard Street');
  fireEvent.press(screen.getByRole('button', { name: 'Create community' }));

  await waitForScreen('Sign in');
  const draft = await AsyncStorage.getItem(buildDraftKey(USER.id, 'none', 'community'));
  expect(draft).toContain('Orchard Street');
});

it('leaves no token, draft or cached user on the device after signing out', async () => {
  await writeDraft(buildDraftKey(USER.id, 'none', 'community'), { name: 'Orchard Street' });
  await renderSignedIn('/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitForScreen('Sign in');
  await waitFor(async () => expect(await readStoredText()).not.toContain(USER.id));
  expect(await SecureStore.getItemAsync(STORAGE_KEYS.token)).toBeNull();
});
