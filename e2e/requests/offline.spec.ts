import { requestRoutes } from '@hourkin/domain/api/requests';
import type { Page } from '@playwright/test';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createOpenRequest,
} from '../../dev/exchanges';
import { expect } from '../support/fixtures';
import { getButton, getExactText, getTextbox } from '../support/locators';
import { trackPageActivity } from '../support/pageActivity';
import { fetchRequest, fillNewRequest, sendReview, test, TITLE } from './support';

const OFFLINE_MESSAGE = "You're offline";

/** The server commits the next POST to `urlPattern`, and the page gets no response. */
const dropNextResponse = async (page: Page, urlPattern: RegExp): Promise<void> => {
  let hasDropped = false;
  await page.route(urlPattern, async (route) => {
    if (hasDropped || route.request().method() !== 'POST') return route.fallback();
    hasDropped = true;
    await route.fetch();
    return route.abort();
  });
};

test('acceptance check 11: offline, Requests shows its cache and Accept says "You\'re offline"', async ({
  exchange,
  createPage,
}) => {
  const { id } = await createOpenRequest(exchange);
  const page = await createPage(exchange.volunteer.token);
  const waitUntilIdle = trackPageActivity(page);
  await page.goto('/requests');
  await expect(page.getByRole('link', { name: TITLE })).toBeVisible();
  await page.getByRole('navigation').getByText('Profile').click();
  await expect(getExactText(page, 'Priya’s balance')).toBeVisible();
  await waitUntilIdle();

  await page.context().setOffline(true);
  await page.getByRole('navigation').getByText('Requests').click();
  await page.getByRole('link', { name: TITLE }).click();
  await getButton(page, 'Accept').click();

  await expect(getExactText(page, OFFLINE_MESSAGE)).toBeVisible();
  expect(await fetchRequest(exchange.requester, id)).toMatchObject({ status: 'open' });
});

test('an unvisited list and detail open from the cache after a restart', async ({
  exchange,
  openAs,
}) => {
  await createAcceptedRequest({ ...exchange, fields: { private_details: '12 Mill Lane' } });
  const page = await openAs(exchange.volunteer, '/requests');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('12 Mill Lane'));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Accepted' }).click();
  await page.getByRole('link', { name: TITLE }).click();

  await expect(getExactText(page, '12 Mill Lane')).toBeVisible();
});

test('Mark complete offline changes nothing and keeps the typed hours', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createAcceptedRequest(exchange);
  const page = await openAs(exchange.volunteer, `/requests/${id}`);
  await getButton(page, 'Mark complete').click();
  await getTextbox(page, 'Actual hours').fill('1:30');

  await page.context().setOffline(true);
  await getButton(page, 'Log hours').click();

  await expect(getExactText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getTextbox(page, 'Actual hours')).toHaveValue('1.50');
  expect(await fetchRequest(exchange.requester, id)).toMatchObject({ status: 'accepted' });
});

test('a review sent offline changes nothing and keeps the comment', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createCompletedRequest(exchange);
  const page = await openAs(exchange.requester, `/requests/${id}`);
  await getButton(page, 'Review and confirm hours').click();
  await getTextbox(page, 'Comment').fill('Cheerful and careful');

  await page.context().setOffline(true);
  await sendReview(page);

  await expect(getExactText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getTextbox(page, 'Comment')).toHaveValue('Cheerful and careful');
  expect(await fetchRequest(exchange.requester, id)).toMatchObject({ reviews: [] });
});

test('a lost response, a restart and a retry give one request', async ({
  testCommunity: { walter, params },
  openAs,
}) => {
  const page = await openAs(walter, '/requests/new');
  await fillNewRequest(page, '1,5');
  await dropNextResponse(page, /\/api\/.*\/requests$/);
  await getButton(page, 'Ask for help').click();
  await expect(getExactText(page, OFFLINE_MESSAGE)).toBeVisible();

  await page.reload();
  await getButton(page, 'Ask for help').click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  const { items } = await walter.call(requestRoutes.listRequests, { params });
  expect(items).toMatchObject([{ title: TITLE, est_minutes: 90 }]);
});

test('a closing review whose response was lost succeeds on retry', async ({ exchange, openAs }) => {
  const { id } = await createCompletedRequest(exchange);
  await exchange.volunteer.call(requestRoutes.reviewRequest, {
    params: { id },
    body: { stars: 5 },
  });
  const page = await openAs(exchange.requester, `/requests/${id}`);
  await dropNextResponse(page, /\/review\?/);
  await getButton(page, 'Review and confirm hours').click();
  await sendReview(page);
  await expect(getExactText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getExactText(page, 'Closed')).toBeVisible();

  await getButton(page, 'Send review').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await fetchRequest(exchange.requester, id)).toMatchObject({ credited_minutes: 120 });
});
