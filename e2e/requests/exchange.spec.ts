import type { Locator, Page } from '@playwright/test';
import { createCompletedRequest, createOpenRequest } from '../../dev/exchanges';
import { DESKTOP_VIEWPORT, expect } from '../support/fixtures';
import { getButton, getExactText, getTextbox } from '../support/locators';
import { fillNewRequest, sendReview, test, TITLE } from './support';

const MAX_TAB_COUNT = 40;

const expectBalance = async (page: Page, balance: string): Promise<void> => {
  await page.goto('/profile');
  await expect(getExactText(page, /’s balance$/).locator('..')).toContainText(`balance${balance}`);
};

const tabTo = async (target: Locator): Promise<void> => {
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
};

const pressByKeyboard = async (target: Locator, key = 'Enter'): Promise<void> => {
  await tabTo(target);
  await target.page().keyboard.press(key);
};

const typeByKeyboard = async (target: Locator, text: string): Promise<void> => {
  await tabTo(target);
  await target.page().keyboard.type(text);
};

test('acceptance check 3: a member with no hours posts a 2-hour request', async ({
  exchange,
  openAs,
}) => {
  const page = await openAs(exchange.requester, '/requests');

  await page.getByRole('link', { name: 'Ask for help' }).click();
  await fillNewRequest(page, '2');
  await getButton(page, 'Ask for help').click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(getExactText(page, 'About 2 h')).toBeVisible();
  await expect(getExactText(page, 'Open')).toBeVisible();
});

test('acceptance check 4: the requester sees no Accept button', async ({ exchange, openAs }) => {
  await createOpenRequest(exchange);
  const page = await openAs(exchange.requester, '/requests');

  await page.getByRole('link', { name: TITLE }).click();

  await expect(getExactText(page, 'Waiting for a volunteer')).toBeVisible();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
});

test('acceptance check 5: 2.5 h logged and 2 h confirmed close at +2.00 and −2.00', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createOpenRequest(exchange);
  const requesterPage = await openAs(exchange.requester, `/requests/${id}`);
  const volunteerPage = await openAs(exchange.volunteer, `/requests/${id}`);
  await expect(getExactText(requesterPage, 'Waiting for a volunteer')).toBeVisible();

  await test.step("each screen follows the other person's actions with no reload", async () => {
    await getButton(volunteerPage, 'Accept').click();
    await expect(getExactText(requesterPage, 'Priya’s turn to help')).toBeVisible();

    await getButton(volunteerPage, 'Mark complete').click();
    await getTextbox(volunteerPage, 'Actual hours').fill('2.5');
    await getButton(volunteerPage, 'Log hours').click();
    await sendReview(volunteerPage);
    await expect(getExactText(volunteerPage, 'Waiting for Walter’s review')).toBeVisible();

    await getButton(requesterPage, 'Review and confirm hours').click();
    await getTextbox(requesterPage, 'Hours to credit').fill('2');
    await expect(getExactText(requesterPage, /your balance becomes −2\.00/)).toBeVisible();
    await sendReview(requesterPage);
    await expect(getExactText(requesterPage, 'Closed')).toBeVisible();
    await expect(getExactText(volunteerPage, 'Closed')).toBeVisible();
  });

  await expectBalance(volunteerPage, '+2.00');
  await expectBalance(requesterPage, '−2.00');
});

test('acceptance check 6: one review leaves the request completed and the balances at zero', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createCompletedRequest(exchange);
  const volunteerPage = await openAs(exchange.volunteer, `/requests/${id}`);

  await getButton(volunteerPage, 'Write your review').click();
  await sendReview(volunteerPage);

  await expect(getExactText(volunteerPage, 'Waiting for Walter’s review')).toBeVisible();
  await expect(getExactText(volunteerPage, 'Completed')).toBeVisible();
  await expectBalance(volunteerPage, '0.00');
  const requesterPage = await openAs(exchange.requester, '/requests');
  await expect(requesterPage.getByRole('link', { name: 'One review is due.' })).toBeVisible();
  await expectBalance(requesterPage, '0.00');
});

test('a whole exchange works by keyboard alone, with 1,5 typed as hours', async ({
  exchange,
  openAs,
}) => {
  const options = { viewport: DESKTOP_VIEWPORT };
  const requesterPage = await openAs(exchange.requester, '/requests/new', options);
  const volunteerPage = await openAs(exchange.volunteer, '/requests', options);
  const reviewByKeyboard = async (page: Page) => {
    await pressByKeyboard(page.getByRole('radio', { name: '1 star' }), 'ArrowRight');
    await pressByKeyboard(getButton(page, 'Send review'));
  };

  await typeByKeyboard(getTextbox(requesterPage, 'Title'), TITLE);
  await typeByKeyboard(requesterPage.getByRole('combobox', { name: 'Category' }), 'G');
  await typeByKeyboard(getTextbox(requesterPage, 'Estimated hours'), '1,5');
  await requesterPage.keyboard.press('Enter');

  await pressByKeyboard(volunteerPage.getByRole('link', { name: TITLE }));
  await pressByKeyboard(getButton(volunteerPage, 'Accept'));
  await pressByKeyboard(getButton(volunteerPage, 'Mark complete'));
  await pressByKeyboard(getButton(volunteerPage, 'Log hours'));
  await reviewByKeyboard(volunteerPage);
  await expect(volunteerPage.locator(':focus')).toHaveText('Edit your review');
  await pressByKeyboard(getButton(requesterPage, 'Review and confirm hours'));
  await reviewByKeyboard(requesterPage);

  await expect(getExactText(volunteerPage, '1.50 h credited to you')).toBeVisible();
  await expect(getButton(requesterPage, 'Thank Priya in the feed')).toBeFocused();
});

test('a sheet holds keyboard focus and returns it on Escape', async ({ exchange, openAs }) => {
  const { id } = await createCompletedRequest(exchange);
  const page = await openAs(exchange.requester, `/requests/${id}`);
  const opener = getButton(page, 'Review and confirm hours');

  await pressByKeyboard(opener);
  await pressByKeyboard(getButton(page, 'Send review'), 'Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
