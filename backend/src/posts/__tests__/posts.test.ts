import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { committeeRoutes } from '@hourkin/domain/api/committees';
import { postRoutes } from '@hourkin/domain/api/posts';
import { describe, expect, test } from 'vitest';
import { createImage, createPdf, uploadFile } from '../../../../dev/files';
import { startTestServer } from '../../__tests__/support/testServer';
import { callPostRoute, createFeedCommunity } from './support';

const server = await startTestServer();
const { admin, walter, priya, params, createPost, listFeedIds, createEvent } =
  await createFeedCommunity(server.url);
const other = await createFeedCommunity(server.url);
const image = await createImage({ width: 32, height: 24 });

const uploadFiles = (client, files) => Promise.all(files.map((file) => uploadFile(client, file)));

const listStoredFiles = async ({ storage_key }) => {
  await server.waitForJobs();
  return (await readdir(server.mediaDirectory)).filter((name) => name.startsWith(storage_key));
};

describe('publishing', () => {
  test('shows a post with its files, in order, to another member', async () => {
    const pdf = createPdf({ name: 'Reunión 会議.pdf' });
    const { id } = await createPost(walter, {
      body: '  Minutes  ',
      attachments: await uploadFiles(walter, [image, pdf]),
    });
    const [post] = (await priya.call(postRoutes.listPosts, { params })).items;
    expect(post).toMatchObject({
      id,
      type: 'message',
      body: 'Minutes',
      author: { display_name: 'Walter Hughes' },
      attachments: [{ kind: 'image' }, { kind: 'document', file_name: pdf.name }],
    });
  });

  test('counts the length limit in characters, not UTF-16 units', async () => {
    const body = '🌱'.repeat(2000);
    expect(await createPost(walter, { body })).toMatchObject({ body });
  });

  test.each([
    ['blank', ' \n '],
    ['longer than 2,000 characters', 'a'.repeat(2001)],
  ])('rejects a body that is %s', async (_description, body) => {
    await expect(createPost(walter, { body })).rejects.toMatchObject({
      status: 400,
      fields: { body: expect.any(String) },
    });
  });

  test.each([
    ['upload_image_limit', Array(7).fill(image)],
    ['upload_document_limit', Array(4).fill(createPdf())],
  ])('rejects too many files with %s', async (code, files) => {
    const attachments = await uploadFiles(walter, files);
    await expect(createPost(walter, { attachments })).rejects.toMatchObject({ status: 400, code });
  });

  test("rejects another member's upload", async () => {
    const attachments = await uploadFiles(priya, [image]);
    await expect(createPost(walter, { attachments })).rejects.toMatchObject({
      fields: { attachments: expect.any(String) },
    });
  });

  test('publishes once for concurrent calls with one idempotency key', async () => {
    const attachments = await uploadFiles(walter, [image]);
    const headers = { 'Idempotency-Key': randomUUID() };
    const posts = await Promise.all(
      [1, 2, 3].map(() => createPost(walter, { attachments }, headers)),
    );
    expect(new Set(posts.map((post) => post.id)).size).toBe(1);
  });
});

describe('the feed', () => {
  test('pages through posts of one instant without a gap or a repeat', async () => {
    await server.runSql(
      `INSERT INTO posts (community_id, author_id, body) SELECT $1, $2, n FROM generate_series(1, 150) n`,
      [other.params.id, other.walter.id],
    );
    const listPage = (cursor) =>
      other.priya.call(postRoutes.listPosts, {
        params: other.params,
        query: { limit: 100, cursor },
      });
    const firstPage = await listPage(undefined);
    const lastPage = await listPage(firstPage.next_cursor);
    const ids = [...firstPage.items, ...lastPage.items].map((post) => post.id);
    expect([ids.length, new Set(ids).size, lastPage.next_cursor]).toEqual([150, 150, null]);
  });

  test('filters by type', async () => {
    const eventPost = await createPost(walter, { event_id: (await createEvent()).id });
    await createPost(walter);
    expect(await listFeedIds(priya, { type: 'event' })).toEqual([eventPost.id]);
  });

  test('filters by committee for a member who is not on it', async () => {
    const committee = await admin.call(committeeRoutes.createCommittee, {
      params,
      body: { name: 'Garden' },
    });
    const post = await createPost(walter, { committee_id: committee.id });
    await createPost(walter);
    expect(await listFeedIds(priya, { committee_id: committee.id })).toEqual([post.id]);
  });

  test("rejects another community's committee", async () => {
    const { id } = await other.admin.call(committeeRoutes.createCommittee, {
      params: other.params,
      body: { name: 'Hall' },
    });
    await expect(createPost(walter, { committee_id: id })).rejects.toMatchObject({ status: 404 });
  });
});

describe('editing and deleting', () => {
  test('keeps the files when only the text is edited', async () => {
    const post = await createPost(walter, { attachments: await uploadFiles(walter, [image]) });
    expect(await callPostRoute(walter, 'updatePost', post, { body: 'Changed' })).toMatchObject({
      body: 'Changed',
      edited_at: expect.any(String),
      attachments: [{ id: post.attachments[0].id }],
    });
  });

  test('does not mark a post as edited when nothing changed', async () => {
    const post = await createPost(walter);
    expect(await callPostRoute(walter, 'updatePost', post, { body: post.body })).toEqual(post);
  });

  test('rejects an edit that leaves the post empty', async () => {
    const attachments = await uploadFiles(walter, [image]);
    const post = await createPost(walter, { body: '', attachments });
    await expect(
      callPostRoute(walter, 'updatePost', post, { attachments: [] }),
    ).rejects.toMatchObject({ code: 'post_empty' });
  });

  test.each([
    ['updatePost', { attachments: [] }],
    ['deletePost', undefined],
  ])('deletes the stored files in %s', async (routeName, body) => {
    const [upload] = await uploadFiles(walter, [image]);
    const post = await createPost(walter, { attachments: [upload] });
    await callPostRoute(walter, routeName, post, body);
    expect(await listStoredFiles(upload)).toEqual([]);
  });

  test('deletes a post that has replies and thanks', async () => {
    const post = await createPost(walter);
    await callPostRoute(priya, 'createReply', post, { body: 'Lovely' });
    await callPostRoute(priya, 'setThanks', post, { has_thanked: true });
    await callPostRoute(walter, 'deletePost', post);
    await expect(callPostRoute(priya, 'getPost', post)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['updatePost', { body: 'Changed' }],
    ['deletePost', undefined],
  ])('rejects %s from an admin who is not the author', async (routeName, body) => {
    const post = await createPost(walter);
    await expect(callPostRoute(admin, routeName, post, body)).rejects.toMatchObject({
      status: 403,
    });
  });
});
