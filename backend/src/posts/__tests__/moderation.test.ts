import { postRoutes } from '@hourkin/domain/api/posts';
import { MAX_PINNED_POSTS } from '@hourkin/domain/posts';
import { describe, expect, test } from 'vitest';
import { createPdf, uploadFile } from '../../../../dev/files';
import { addMember, startTestServer } from '../../__tests__/support/testServer';
import { callPostRoute, createFeedCommunity, listNoticeKinds } from './support';

const server = await startTestServer();
const { community, admin, walter, priya, params, createPost, listFeedIds, blockMember } =
  await createFeedCommunity(server.url);

const createHiddenPost = async (fields = {}) =>
  callPostRoute(admin, 'hidePost', await createPost(walter, fields));

const getFileUrl = async (reader, post) =>
  (await callPostRoute(reader, 'getPost', post)).attachments[0].url;

describe('hiding', () => {
  test("moves a post from the feed to the admins' list", async () => {
    const { id } = await createHiddenPost();
    expect(await listFeedIds(walter)).not.toContain(id);
    expect((await admin.call(postRoutes.listHiddenPosts, { params })).items[0].id).toBe(id);
  });

  test.each([
    ['getPost', undefined],
    ['listReplies', undefined],
    ['createReply', { body: 'Hello' }],
    ['setThanks', { has_thanked: true }],
  ])('answers 404 to %s from another member', async (routeName, body) => {
    const post = await createHiddenPost();
    await expect(callPostRoute(priya, routeName, post, body)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('revokes the file link that another member already has', async () => {
    const post = await createPost(walter, { attachments: [await uploadFile(walter, createPdf())] });
    const url = await getFileUrl(priya, post);
    expect((await fetch(url)).status).toBe(200);
    await callPostRoute(admin, 'hidePost', post);
    expect((await fetch(url)).status).toBe(404);
  });

  test('keeps the files available to the author and the admins', async () => {
    const post = await createHiddenPost({ attachments: [await uploadFile(walter, createPdf())] });
    for (const reader of [walter, admin]) {
      expect((await fetch(await getFileUrl(reader, post))).status).toBe(200);
    }
  });

  test('notifies the author and logs the action once when hidden twice', async () => {
    const post = await callPostRoute(admin, 'hidePost', await createHiddenPost());
    expect(await listNoticeKinds(walter, post)).toEqual(['post_hidden']);
    expect(
      await server.runSql('SELECT action FROM admin_log_entries WHERE subject_id = $1', [post.id]),
    ).toEqual([{ action: 'post_hidden' }]);
  });

  test('keeps an edited post hidden', async () => {
    const post = await createHiddenPost();
    expect((await callPostRoute(walter, 'updatePost', post, { body: 'Sorry' })).hidden).toBe(true);
  });

  test('returns an unhidden post to the feed', async () => {
    const { id } = await callPostRoute(admin, 'unhidePost', await createHiddenPost());
    expect(await listFeedIds(priya)).toContain(id);
  });

  test('rejects unhiding by the author', async () => {
    const post = await createHiddenPost();
    await expect(callPostRoute(walter, 'unhidePost', post)).rejects.toMatchObject({ status: 403 });
  });
});

describe('pinning', () => {
  const listPinnedPosts = async () =>
    (await priya.call(postRoutes.listPinnedPosts, { params })).items;

  test.each(['unpinPost', 'hidePost'])('removes the pin in %s', async (routeName) => {
    const post = await callPostRoute(admin, 'pinPost', await createPost(walter));
    expect(await listPinnedPosts()).toMatchObject([{ id: post.id, is_pinned: true }]);
    await callPostRoute(admin, routeName, post);
    expect(await listPinnedPosts()).toEqual([]);
  });

  test('holds the limit under concurrent pins', async () => {
    const posts = await Promise.all([1, 2, 3, 4, 5].map(() => createPost(walter)));
    await Promise.allSettled(posts.map((post) => callPostRoute(admin, 'pinPost', post)));
    expect(await listPinnedPosts()).toHaveLength(MAX_PINNED_POSTS);
  });
});

describe('blocking', async () => {
  const blocker = await addMember(server.url, community);
  await blockMember(blocker, walter);

  test("removes the blocked member's posts for the blocker only", async () => {
    const { id } = await createPost(walter);
    expect(await listFeedIds(blocker)).not.toContain(id);
    expect(await listFeedIds(priya)).toContain(id);
  });

  test("leaves the blocked member's replies out of the count", async () => {
    const post = await createPost(priya);
    for (const author of [walter, priya])
      await callPostRoute(author, 'createReply', post, { body: 'Hello' });
    expect(await callPostRoute(blocker, 'getPost', post)).toMatchObject({ reply_count: 1 });
  });

  test("removes the blocked member's replies and their notices", async () => {
    const post = await createPost(blocker);
    await callPostRoute(walter, 'createReply', post, { body: 'Hello' });
    expect((await callPostRoute(blocker, 'listReplies', post)).items).toEqual([]);
    expect(await listNoticeKinds(blocker, post)).toEqual([]);
  });
});
