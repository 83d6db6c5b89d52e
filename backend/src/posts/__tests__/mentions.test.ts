import { accountRoutes } from '@hourkin/domain/api/account';
import { authRoutes } from '@hourkin/domain/api/auth';
import { expect, test } from 'vitest';
import { addMember, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { buildPostTextSql } from '../mentions';
import { callPostRoute, createFeedCommunity, listNoticeKinds } from './support';

const server = await startTestServer();
const { community, admin, walter, priya, createPost, blockMember } = await createFeedCommunity(
  server.url,
);

const buildMentionText = (member, prefix = 'Thanks') => ({
  body: `${prefix} @${member.user.display_name}!`,
  mentions: [{ user_id: member.id, display_name: member.user.display_name }],
});

test("shows a mentioned member's current name", async () => {
  const member = await addMember(server.url, community);
  const post = await createPost(walter, buildMentionText(member, '🌱'));
  await member.call(authRoutes.updateCurrentUser, { body: { display_name: 'Sam Ruiz' } });
  expect(await callPostRoute(priya, 'getPost', post)).toMatchObject({
    body: '🌱 @Sam Ruiz!',
    mentions: [{ user_id: member.id, display_name: 'Sam Ruiz', offset: 3 }],
  });
});

test('shows a mention of a deleted account as a former member', async () => {
  const member = await addMember(server.url, community);
  const post = await createPost(walter, buildMentionText(member));
  await member.call(accountRoutes.deleteAccount, { body: { password: member.password } });
  expect((await callPostRoute(priya, 'getPost', post)).body).toBe('Thanks @Former member!');
});

test('stores no name in the text', async () => {
  const { id } = await createPost(walter, buildMentionText(priya));
  const rows = await server.runSql('SELECT body FROM posts WHERE id = $1', [id]);
  expect(rows).toEqual([{ body: 'Thanks \uFFFC!' }]);
});

test('renders the same text in SQL as in the API', async () => {
  const { id, body } = await createPost(walter, buildMentionText(priya, '🌱\uFFFC'));
  const sql = `SELECT ${buildPostTextSql('p')} AS body FROM posts p WHERE id = $1`;
  expect([body, await server.runSql(sql, [id])]).toEqual(['🌱 @Priya Nair!', [{ body }]]);
});

test('keeps a mention through an edit that sends only the body', async () => {
  const post = await createPost(walter, buildMentionText(priya));
  const edited = await callPostRoute(walter, 'updatePost', post, { body: '@Priya Nair, hello' });
  expect(edited.mentions).toMatchObject([{ user_id: priya.id, offset: 0 }]);
});

test('notifies once when a mention is removed and added again', async () => {
  const post = await createPost(walter, buildMentionText(priya));
  await callPostRoute(walter, 'updatePost', post, { body: 'Thanks', mentions: [] });
  await callPostRoute(walter, 'updatePost', post, buildMentionText(priya));
  expect(await listNoticeKinds(priya, post)).toEqual(['post_mention']);
});

test('notifies a member who is first mentioned in an edit', async () => {
  const post = await createPost(walter);
  await callPostRoute(walter, 'updatePost', post, buildMentionText(priya));
  expect(await listNoticeKinds(priya, post)).toEqual(['post_mention']);
});

test('delays the notice of a mention in a hidden post until it is unhidden', async () => {
  const post = await createPost(walter);
  await callPostRoute(admin, 'hidePost', post);
  await callPostRoute(walter, 'updatePost', post, buildMentionText(priya));
  expect(await listNoticeKinds(priya, post)).toEqual([]);
  await callPostRoute(admin, 'unhidePost', post);
  expect(await listNoticeKinds(priya, post)).toEqual(['post_mention']);
});

test('treats a mention of a non-member as plain text', async () => {
  const text = buildMentionText(await signUpUser(server.url));
  expect(await createPost(walter, text)).toMatchObject({ body: text.body, mentions: [] });
});

test('does not mention or notify a member who blocked the author', async () => {
  const member = await addMember(server.url, community);
  await blockMember(member, walter);
  const post = await createPost(walter, buildMentionText(member));
  expect([post.mentions, await listNoticeKinds(member, post)]).toEqual([[], []]);
});
