import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { postRoutes } from '@hourkin/domain/api/posts';
import type { Page } from '@playwright/test';
import { createImage, createPdf } from '../dev/files';
import { probePort } from '../dev/network';
import { getPostInput, submitPost } from './support/composer';
import { chooseFiles, downloadFile } from './support/files';
import { expect, test } from './support/fixtures';

const MEGABYTE = 1024 * 1024;

/** The app's own files stay available, as they do on a phone. */
const disconnectApi = (page: Page) =>
  page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));

/** Sends one upload through a proxy that closes both connections after the first megabyte. */
const interruptNextUpload = async (page: Page, serverUrl: string) => {
  const proxy = createServer((browserSocket) => {
    proxy.close();
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    browserSocket.pipe(serverSocket);
    browserSocket.on('close', () => serverSocket.destroy());
    browserSocket.on('data', () => {
      if (browserSocket.bytesRead > MEGABYTE) browserSocket.destroy();
    });
  });
  const port = await probePort(0);
  await once(proxy.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${port}/api/v1/uploads`;
  await page.route('**/uploads', (route) => route.continue(proxy.listening ? { url } : {}));
};

const startPost = async (page: Page, text: string) => {
  await page.getByText('No posts yet').waitFor();
  await page.getByRole('link', { name: 'New post' }).click();
  await getPostInput(page).fill(text);
};

test('acceptance check 8: a post with 2 images and a 4 MB PDF reaches another member', async ({
  testCommunity: { walter, priya },
  openAs,
}) => {
  const pdf = createPdf({ name: 'Reunión 会議.pdf', bytes: 4 * MEGABYTE });
  const [author, reader] = await Promise.all([openAs(walter, '/feed'), openAs(priya, '/feed')]);
  await startPost(author, 'Minutes and photos');
  await chooseFiles(author, 'Add photos', [
    await createImage(),
    await createImage({ extension: 'png' }),
  ]);
  await chooseFiles(author, 'Add a document', [pdf]);
  await submitPost(author);

  const post = reader.getByRole('article', { name: 'Post by Walter Hughes' });
  await expect(post.getByRole('button', { name: /^Photo \d of 2/ })).toHaveCount(2);
  const { fileName, content } = await downloadFile(reader, pdf.name);
  expect(fileName).toBe(pdf.name);
  expect(pdf.buffer.equals(content)).toBe(true);
});

test('acceptance check 9: a 15 MB document is rejected and the draft is kept', async ({
  testCommunity: { walter },
  openAs,
}) => {
  const page = await openAs(walter, '/posts/new');
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await getPostInput(page).fill('The roof survey');
  await chooseFiles(page, 'Add a document', [
    createPdf({ name: 'Survey.pdf', bytes: 15 * MEGABYTE }),
  ]);

  await expect(page.getByRole('alert')).toHaveText(/“Survey.pdf” is too large.* up to 10 MB/);
  expect(requestUrls.filter((url) => url.endsWith('/uploads'))).toEqual([]);
  await page.reload();
  await expect(getPostInput(page)).toHaveValue('The roof survey');
});

test('retries an upload that was interrupted midway', async ({
  server,
  testCommunity: { walter },
  openAs,
}) => {
  const page = await openAs(walter, '/feed');
  await startPost(page, 'Minutes');
  await interruptNextUpload(page, server.url);
  await chooseFiles(page, 'Add a document', [createPdf({ bytes: 4 * MEGABYTE })]);
  await expect(page.getByText(/^Not uploaded/)).toBeVisible();
  await expect(getPostInput(page)).toHaveValue('Minutes');

  await page.getByRole('button', { name: 'Retry Minutes.pdf' }).click();
  await submitPost(page);
  await expect(
    page.getByRole('article').getByRole('button', { name: 'Minutes.pdf' }),
  ).toBeVisible();
});

test('publishes a post with a photo once after an offline restart', async ({
  testCommunity: { walter, params },
  openAs,
}) => {
  const page = await openAs(walter, '/feed');
  await startPost(page, 'From the allotment');
  await disconnectApi(page);
  await chooseFiles(page, 'Add photos', [await createImage()]);
  await submitPost(page);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(page).toHaveURL('/feed');

  await page.reload();
  await expect(page.getByRole('img', { name: 'Photo.jpg' })).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByRole('article')).toContainText('From the allotment');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  expect((await walter.call(postRoutes.listPosts, { params })).items).toMatchObject([
    { attachments: [{ kind: 'image' }] },
  ]);
});

test('applies an edit to a queued post whose first response was lost', async ({
  testCommunity: { walter, params },
  openAs,
}) => {
  const page = await openAs(walter, '/feed');
  await startPost(page, 'See you at nine');
  await disconnectApi(page);
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitPost(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  const [original] = (await walter.call(postRoutes.listPosts, { params })).items;

  await getPostInput(page).fill('See you at ten');
  await page.unrouteAll();
  await submitPost(page);

  await expect(page.getByRole('article')).toContainText('See you at ten');
  expect((await walter.call(postRoutes.listPosts, { params })).items).toMatchObject([
    { id: original?.id },
  ]);
});

test('links a member who was chosen in the @ picker', async ({
  testCommunity: { walter, priya },
  openAs,
}) => {
  const page = await openAs(walter, '/posts/new');
  await getPostInput(page).fill('came by.');
  await page.keyboard.press('Home');
  await page.keyboard.type('@pri');
  await page.getByRole('button', { name: 'Mention Priya Nair' }).click();
  await page.keyboard.type('just ');
  await submitPost(page);

  const post = page.getByRole('article');
  await expect(post).toContainText('@Priya Nair just came by.');
  await expect(post.getByRole('link', { name: '@Priya Nair' })).toHaveAttribute(
    'href',
    `/members/${priya.id}`,
  );
});

test('marks a post that its author edited', async ({
  testCommunity: { walter, params },
  openAs,
}) => {
  await walter.call(postRoutes.createPost, { params, body: { body: 'Apples on Monday' } });
  const page = await openAs(walter, '/feed');
  await page.getByRole('button', { name: 'Options for the post' }).click();
  await page.getByRole('button', { name: 'Edit post' }).click();
  await getPostInput(page).fill('Apples on Tuesday');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('article')).toContainText(/Edited.*Apples on Tuesday/);
});

test('attaches a file that is dropped on the composer', async ({
  testCommunity: { walter },
  openAs,
}) => {
  const page = await openAs(walter, '/posts/new');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'Rota.pdf'));
      return transfer;
    },
    [...createPdf().buffer],
  );
  await getPostInput(page).fill('The new rota');
  await getPostInput(page).dispatchEvent('drop', { dataTransfer });
  await expect(page.getByRole('button', { name: 'Remove Rota.pdf' })).toBeVisible();
});

test('returns to the feed after a post is deleted on its page', async ({
  testCommunity: { walter, params },
  openAs,
}) => {
  const { id } = await walter.call(postRoutes.createPost, { params, body: { body: 'Apples' } });
  const page = await openAs(walter, `/posts/${id}`);
  await page.getByRole('button', { name: 'Options for the post' }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this post?' })
    .getByRole('button', { name: 'Delete post' })
    .click();
  await expect(page.getByText('No posts yet')).toBeVisible();
});
