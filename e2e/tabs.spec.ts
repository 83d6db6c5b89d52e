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
