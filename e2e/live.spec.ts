import { postRoutes } from '@hourkin/domain/api/posts';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('a post created while the page was hidden shows once it is visible, through one new stream', async ({
  testCommunity,
  createPage,
}) => {
  const { params, walter, priya } = testCommunity;
  const page = await createPage(priya.token);
  let streamCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/stream')) streamCount += 1;
  });
  await Promise.all([page.waitForResponse('**/stream'), page.goto('/feed')]);

  await setVisibility(page, 'hidden');
  await walter.call(postRoutes.createPost, { params, body: { body: 'The beds are built.' } });
  await Promise.all([page.waitForResponse('**/stream'), setVisibility(page, 'visible')]);

  await expect(page.getByText('The beds are built.')).toBeVisible();
  expect(streamCount).toBe(2);
});
