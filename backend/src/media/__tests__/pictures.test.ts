import { readdir } from 'node:fs/promises';
import { mediaRoutes } from '@hourkin/domain/api/media';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createImage, createPdf, uploadFile } from '../../../../dev/files';
import { createTestCommunity, startTestServer } from '../../__tests__/support/testServer';
import { runInTransaction } from '../../db/transaction';
import { deleteUserUploads, sweepUploadsJob } from '../deletion';
import { signAvatarUrl } from '../fileUrls';

const server = await startTestServer();
const { admin, walter, priya, params } = await createTestCommunity(server.url);
const image = await createImage();

const uploadImage = async (client) => (await uploadFile(client, image)).storage_key;
const setAvatar = (client, storage_key) =>
  client.call(mediaRoutes.setAvatar, { body: { storage_key } });
const setLogo = (storage_key) => admin.call(mediaRoutes.setLogo, { params, body: { storage_key } });

const listStoredFiles = async (storageKey) => {
  await server.waitForJobs();
  return (await readdir(server.mediaDirectory)).filter((name) => name.startsWith(storageKey));
};

describe('avatars and logos', () => {
  test('serves an avatar as a cacheable image to any origin', async () => {
    const { avatar_url } = await setAvatar(walter, await uploadImage(walter));
    const response = await fetch(avatar_url);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringMatching(/^private, max-age=\d{5}, immutable$/),
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
  });

  test('deletes the files of a replaced avatar', async () => {
    const oldKey = await uploadImage(walter);
    await setAvatar(walter, oldKey);
    await setAvatar(walter, await uploadImage(walter));
    expect(await listStoredFiles(oldKey)).toEqual([]);
  });

  test('stops serving a removed avatar', async () => {
    const { avatar_url } = await setAvatar(walter, await uploadImage(walter));
    expect((await walter.call(mediaRoutes.removeAvatar)).avatar_url).toBeNull();
    expect((await fetch(avatar_url)).status).toBe(404);
  });

  test('serves a logo until it is removed', async () => {
    const { logo_url } = await setLogo(await uploadImage(admin));
    expect((await fetch(logo_url)).status).toBe(200);
    expect((await admin.call(mediaRoutes.removeLogo, { params })).logo_url).toBeNull();
    expect((await fetch(logo_url)).status).toBe(404);
  });

  test('rejects a document as an avatar', async () => {
    const { storage_key } = await uploadFile(walter, createPdf());
    await expect(setAvatar(walter, storage_key)).rejects.toMatchObject({ status: 415 });
  });

  test("rejects another user's upload", async () => {
    await expect(setAvatar(priya, await uploadImage(walter))).rejects.toMatchObject({
      status: 400,
      code: 'upload_not_found',
    });
  });

  test('attaches an upload once under concurrent claims', async () => {
    const storageKey = await uploadImage(admin);
    const results = await Promise.allSettled([setAvatar(admin, storageKey), setLogo(storageKey)]);
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
      'upload_already_attached',
    ]);
  });
});

describe('signed links', () => {
  const setCurrentTime = (time) => {
    const spy = vi.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
    onTestFinished(() => spy.mockRestore());
  };

  test.each([
    ['signature', 'forged'],
    ['signature', ''],
    ['variant', 'full'],
    ['expires', '9999999999'],
  ])('rejects a link whose %s is changed to "%s"', async (name, value) => {
    const url = new URL((await setAvatar(walter, await uploadImage(walter))).avatar_url);
    url.searchParams.set(name, value);
    expect((await fetch(url)).status).toBe(404);
  });

  test('keeps a link constant for 12 hours', () => {
    setCurrentTime('2027-03-01T00:00:00Z');
    const firstUrl = signAvatarUrl(server.services.settings, 'key');
    setCurrentTime('2027-03-01T11:59:59Z');
    expect(signAvatarUrl(server.services.settings, 'key')).toBe(firstUrl);
  });

  test('expires a link within a day', async () => {
    const { avatar_url } = await setAvatar(walter, await uploadImage(walter));
    setCurrentTime(Date.now() + 24 * 60 * 60 * 1000);
    expect((await fetch(avatar_url)).status).toBe(404);
  });
});

describe('deletion', () => {
  const sweepAtAge = async (storageKey, age) => {
    await server.runSql(
      'UPDATE uploads SET created_at = now() - $2::interval WHERE storage_key = $1',
      [storageKey, age],
    );
    await sweepUploadsJob.run(server.services);
  };

  test.each([
    ['6 days 23 hours', 3],
    ['7 days 1 hour', 0],
  ])('an upload unattached for %s has %i files after the sweep', async (age, fileCount) => {
    const storageKey = await uploadImage(walter);
    await sweepAtAge(storageKey, age);
    expect(await listStoredFiles(storageKey)).toHaveLength(fileCount);
  });

  test('the sweep keeps an attached upload', async () => {
    const storageKey = await uploadImage(walter);
    await setAvatar(walter, storageKey);
    await sweepAtAge(storageKey, '30 days');
    expect(await listStoredFiles(storageKey)).toHaveLength(3);
  });

  test("deleting a user's uploads keeps only the community's logo", async () => {
    const [avatarKey, logoKey] = [await uploadImage(admin), await uploadImage(admin)];
    await setAvatar(admin, avatarKey);
    await setLogo(logoKey);
    await deleteUserUploads(server.services, admin.id);
    expect(await listStoredFiles(avatarKey)).toEqual([]);
    expect(await listStoredFiles(logoKey)).toHaveLength(3);
  });

  test('a rolled-back deletion keeps the files', async () => {
    const storageKey = await uploadImage(priya);
    const transaction = runInTransaction(server.services, async (context) => {
      await deleteUserUploads(context, priya.id);
      throw new Error('Rollback');
    });
    await expect(transaction).rejects.toThrow('Rollback');
    expect(await listStoredFiles(storageKey)).toHaveLength(3);
  });
});
