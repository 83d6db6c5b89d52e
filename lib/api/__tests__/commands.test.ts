import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadDrafts, useDraftStore } from '@/lib/stores/drafts';
import { useSessionStore } from '@/lib/stores/session';
import { sendUserCommand } from '../commands';
import { createErrorBody, interceptFetch, noteRoutes } from './support';

let calls;

/** Resolves with the output or with the error. */
const createNote = (text) =>
  sendUserCommand('user-id', noteRoutes.create, { body: { text } }).catch((error) => error);

const createNoteUntilTimeout = async (text) => {
  const result = createNote(text);
  await jest.advanceTimersByTimeAsync(15_000);
  return result;
};

const countDistinctKeys = () => new Set(calls.map((call) => call.headers['Idempotency-Key'])).size;

beforeEach(async () => {
  jest.useFakeTimers();
  calls = interceptFetch();
  await AsyncStorage.clear();
  await loadDrafts();
  useSessionStore.setState({ token: 'token' });
});

test('a call without a response for 15 seconds fails as offline', async () => {
  expect(await createNoteUntilTimeout('text')).toMatchObject({ message: "You're offline" });
});

test('a 401 ends the session', async () => {
  void createNote('text');
  await calls[0].respond(createErrorBody('unauthenticated'), 401);

  expect(useSessionStore.getState().token).toBeNull();
});

test('a retry after a timeout and a restart reuses the idempotency key', async () => {
  await createNoteUntilTimeout('text');
  useDraftStore.setState({}, true);
  await loadDrafts();
  await createNoteUntilTimeout('text');

  expect(calls).toHaveLength(2);
  expect(countDistinctKeys()).toBe(1);
});

test('the same input after a success gets a new idempotency key', async () => {
  void createNote('text');
  await calls[0].respond({ id: '1', text: 'text' }, 201);
  await createNoteUntilTimeout('text');

  expect(countDistinctKeys()).toBe(2);
});

test('changed input after a timeout gets a new idempotency key', async () => {
  await createNoteUntilTimeout('text');
  await createNoteUntilTimeout('changed text');

  expect(countDistinctKeys()).toBe(2);
});
