import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorBody, interceptFetch } from '@/lib/api/__tests__/support';
import { loadDrafts, useDraftStore } from '@/lib/stores/drafts';
import { useSessionStore } from '@/lib/stores/session';
import { parseOutboxEntries, saveQueuedPost, selectOutboxEntries } from '../outbox';
import { deliverOutbox, submitPost } from '../outboxDelivery';
import { createPost } from './support';

/** An entry as version 1 stores it. Every later release must still be able to send it. */
const VERSION_1_KEY = 'hourkin.draft.v1.walter.outbox.first';
const VERSION_1_POST = {
  id: 'first',
  user_id: 'walter',
  community_id: 'riverside',
  queued_at: 1,
  draft: { body: 'Hello', mentions: [], committee_id: null, subject: {}, attachments: [] },
  status: 'waiting',
  error_message: '',
  is_edited: false,
};

let calls;

const listQueuedPosts = () =>
  parseOutboxEntries(selectOutboxEntries(useDraftStore.getState(), 'walter'));
const listSentKeys = () => calls.map((call) => call.headers['Idempotency-Key']);
const queueSecondPost = () => saveQueuedPost({ ...VERSION_1_POST, id: 'second', queued_at: 2 });

const startDelivery = () => {
  void deliverOutbox('walter');
  return jest.advanceTimersByTimeAsync(0);
};

beforeEach(async () => {
  jest.useFakeTimers();
  calls = interceptFetch();
  useSessionStore.setState({ token: 'token' });
  await AsyncStorage.clear();
  await AsyncStorage.setItem(VERSION_1_KEY, JSON.stringify(VERSION_1_POST));
  await loadDrafts();
});

test('sends a stored post once for concurrent deliveries', async () => {
  await Promise.all([startDelivery(), startDelivery()]);
  await calls[0].respond(createPost(), 201);
  expect([listSentKeys(), listQueuedPosts()]).toEqual([['first'], []]);
});

test.each([429, 503])('retries with the same idempotency key after a %i', async (status) => {
  await startDelivery();
  await calls[0].respond(createErrorBody('unavailable'), status);
  await startDelivery();
  await calls[1].respond(createPost(), 201);
  expect(listSentKeys()).toEqual(['first', 'first']);
});

test('keeps a rejected post with its reason, and sends the next', async () => {
  await queueSecondPost();
  await startDelivery();
  await calls[0].respond(createErrorBody('event_over'), 409);
  await calls[1].respond(createPost(), 201);
  expect(listQueuedPosts()).toMatchObject([
    { id: 'first', status: 'rejected', error_message: 'event_over' },
  ]);
});

test("sends no post with another session's token", async () => {
  await queueSecondPost();
  await startDelivery();
  useSessionStore.setState({ token: 'another-token' });
  await calls[0].respond(createPost(), 201);
  expect(listSentKeys()).toEqual(['first']);
});

test('skips a post that another browser tab discarded', async () => {
  await AsyncStorage.removeItem(VERSION_1_KEY);
  await startDelivery();
  expect([calls, listQueuedPosts()]).toEqual([[], []]);
});

test('skips a paused post', async () => {
  await saveQueuedPost({ ...VERSION_1_POST, status: 'paused' });
  await startDelivery();
  expect(calls).toEqual([]);
});

test('returns a rejection to the composer instead of queueing the post', async () => {
  const result = submitPost(VERSION_1_POST).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(0);
  await calls[0].respond(createErrorBody('badge_not_earned'), 409);
  expect([await result, listQueuedPosts()]).toEqual(['badge_not_earned', []]);
});

test('does not list a post that could not be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Quota exceeded'));

  await expect(submitPost({ ...VERSION_1_POST, id: 'second' })).rejects.toThrow('Quota exceeded');

  expect(listQueuedPosts()).toMatchObject([{ id: 'first' }]);
});
