import { expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { callPostRoute, createFeedCommunity, listNoticeKinds } from './support';

const server = await startTestServer();
const { admin, walter, priya, createPost } = await createFeedCommunity(server.url);

const createReply = (author, post, body = 'Lovely') =>
  callPostRoute(author, 'createReply', post, { body });

test("notifies the post's author of others' replies only", async () => {
  const post = await createPost(walter);
  await createReply(priya, post);
  await createReply(walter, post);
  expect(await listNoticeKinds(walter, post)).toEqual(['reply']);
});

test('updates reply_count when the author or an admin deletes a reply', async () => {
  const post = await createPost(walter);
  const [first, second] = await Promise.all([1, 2, 3].map(() => createReply(priya, post)));
  await callPostRoute(priya, 'deleteReply', first);
  await callPostRoute(admin, 'deleteReply', second);
  expect((await callPostRoute(walter, 'getPost', post)).reply_count).toBe(1);
});

test("rejects deleting another member's reply", async () => {
  const reply = await createReply(priya, await createPost(walter));
  await expect(callPostRoute(walter, 'deleteReply', reply)).rejects.toMatchObject({ status: 403 });
});

test('counts concurrent thanks once for each member', async () => {
  const post = await createPost(walter);
  await Promise.all(
    [priya, priya, admin, admin].map((member) =>
      callPostRoute(member, 'setThanks', post, { has_thanked: true }),
    ),
  );
  expect(await callPostRoute(priya, 'getPost', post)).toMatchObject({
    thanks_count: 2,
    has_thanked: true,
  });
});

test('takes thanks back', async () => {
  const post = await createPost(walter);
  await callPostRoute(priya, 'setThanks', post, { has_thanked: true });
  expect(await callPostRoute(priya, 'setThanks', post, { has_thanked: false })).toMatchObject({
    thanks_count: 0,
    has_thanked: false,
  });
});

test('lists the members who said thanks, latest first', async () => {
  const post = await createPost(walter);
  await callPostRoute(priya, 'setThanks', post, { has_thanked: true });
  await callPostRoute(admin, 'setThanks', post, { has_thanked: true });
  const { items } = await callPostRoute(walter, 'listThanks', post);
  expect(items.map((member) => member.id)).toEqual([admin.id, priya.id]);
});
