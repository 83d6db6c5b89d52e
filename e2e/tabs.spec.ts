import { postRoutes } from '@hourkin/domain/api/posts';
import { createOpenRequest } from '../dev/exchanges';
import { expect, test } from './support/fixtures';
import { expectScreen, getVisibleText } from './support/locators';

test('a tab that was never opened has its content after the connection drops', async ({
  openAs,
  testCommunity: { community, walter, priya },
}) => {
  await createOpenRequest({ communityId: community.id, requester: walter, title: 'Walk the dog' });
  const page = await openAs(priya, '/feed');
  await expect(page.getByText('Walk the dog')).toBeAttached();
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Requests' }).click();

  await expect(getVisibleText(page, 'Walk the dog')).toBeVisible();
});

test('the last of several presses in one frame selects the tab', async ({
  openAs,
  testCommunity,
}) => {
  const page = await openAs(testCommunity.walter, '/feed');
  await expectScreen(page, 'Feed');

  await page
    .getByRole('navigation')
    .getByRole('tab')
    .evaluateAll((tabs) => [3, 1, 2].forEach((index) => tabs[index].click()));

  await expect(page).toHaveURL(/\/offers$/);
  await expect(page.locator('h1').filter({ visible: true })).toHaveText(['Offers']);
});

test("the browser's Back returns to the previous tab after a repeated visit", async ({
  openAs,
  testCommunity,
}) => {
  const page = await openAs(testCommunity.walter, '/requests');
  for (const name of ['Feed', 'Offers', 'Requests']) {
    await page.getByRole('tab', { name }).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }

  await page.goBack();

  await expectScreen(page, 'Offers');
});

test('the Feed first opens on the posts that arrived while it was hidden', async ({
  openAs,
  testCommunity: { walter, priya, params },
}) => {
  const createPost = (body) =>
    priya.call(postRoutes.createPost, { params, body: { type: 'message', body } });
  await createPost('An earlier post');
  const page = await openAs(walter, '/requests');
  await expect(page.getByText('An earlier post')).toBeAttached();
  await createPost('A later post');

  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(getVisibleText(page, 'A later post')).toBeVisible();
});
