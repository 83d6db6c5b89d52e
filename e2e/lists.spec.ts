import { postRoutes } from '@hourkin/domain/api/posts';
import type { Page } from '@playwright/test';
import { createOpenRequest } from '../dev/exchanges';
import { test as base, expect } from './support/fixtures';

const REQUEST_COUNT = 24;
const MIDDLE_NUMBER = REQUEST_COUNT / 2;

/** `listPage` shows the requests "Job 1" to "Job 24" in that order. */
const test = base.extend<{ listPage: Page }>({
  listPage: async ({ openAs, testCommunity: { community, walter, priya } }, provide) => {
    for (let number = REQUEST_COUNT; number > 0; number--) {
      const title = `Job ${number}`;
      await createOpenRequest({ communityId: community.id, requester: walter, title });
    }
    await provide(await openAs(priya, '/requests'));
  },
});

const getCard = (page: Page, number: number) =>
  page.getByRole('link', { name: new RegExp(`Job ${number}\\b`) });

const readDomOrder = async (page: Page): Promise<number[]> => {
  const titles = await page.getByText(/^Job \d+$/).allTextContents();
  return titles.map((title) => Number(title.replace('Job ', '')));
};

const scrollToCard = async (page: Page, targetNumber: number): Promise<void> => {
  for (let number = 1; number <= targetNumber; number++) {
    await getCard(page, number).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  }
};

test('recycled rows are in reading order in the DOM', async ({ listPage }) => {
  await scrollToCard(listPage, MIDDLE_NUMBER);

  await expect(async () => {
    const numbers = await readDomOrder(listPage);
    expect(numbers).toEqual([...numbers].sort((first, second) => first - second));
  }).toPass({ timeout: 10_000 });
});

test('Back returns to the same scroll offset', async ({ listPage }) => {
  await scrollToCard(listPage, MIDDLE_NUMBER);
  const card = getCard(listPage, MIDDLE_NUMBER);
  const expectedBox = await card.boundingBox();

  await card.click();
  await expect(listPage.getByRole('button', { name: 'Accept' })).toBeVisible();
  await listPage.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a row that grows moves the next row down', async ({
  openAs,
  testCommunity: { walter, params },
}) => {
  for (const body of ['Short', 'A long story. '.repeat(60)]) {
    await walter.call(postRoutes.createPost, { params, body: { type: 'message', body } });
  }
  const page = await openAs(walter, '/feed');

  await page.getByRole('button', { name: 'Read more' }).click();

  const measureGap = () =>
    page
      .getByRole('article')
      .evaluateAll(
        ([first, second]) =>
          second.getBoundingClientRect().top - first.getBoundingClientRect().bottom,
      );
  await expect.poll(measureGap).toBeGreaterThan(0);
});
