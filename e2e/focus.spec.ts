import type { Page } from '@playwright/test';
import {
  DESKTOP_VIEWPORT,
  expect,
  expectNoAxeViolations,
  PHONE_VIEWPORT,
  test as base,
} from './support/fixtures';

const getTitle = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

const getRailLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name });

const test = base.extend({
  page: async ({ openAs, testCommunity }, use) => {
    const page = await openAs(testCommunity.walter, '/profile', {
      viewport: DESKTOP_VIEWPORT,
      reducedMotion: 'no-preference',
    });
    await expect(getTitle(page, 'Profile')).toBeVisible();
    await use(page);
  },
});

test('the side rail and the side column meet WCAG 2.2 AA', async ({ page }) => {
  await expect(page.getByRole('link', { name: 'Settings', exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the skip link moves focus from the side rail to the title', async ({ page }) => {
  await page.getByRole('button', { name: 'Skip to content' }).press('Enter');
  await expect(getTitle(page, 'Profile')).toBeFocused();
});

test('focus moves to a new screen and returns to the link that opened it', async ({ page }) => {
  const link = page.getByRole('link', { name: 'Statement of hours' });
  await link.press('Enter');
  await expect(getTitle(page, 'Statement of hours')).toBeFocused();

  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await expect(link).toBeFocused();
});

test('the controls of a hidden tab cannot take focus', async ({ page }) => {
  await getRailLink(page, 'Offers').press('Enter');
  await expect(getTitle(page, 'Offers')).toBeFocused();

  await page.locator('a[href="/settings"]').focus();
  await expect(getTitle(page, 'Offers')).toBeFocused();
});

test('the side rail leads from the settings to a tab', async ({ page }) => {
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  await expect(getTitle(page, 'Settings')).toBeFocused();

  await getRailLink(page, 'Events').click();
  await expect(getTitle(page, 'Events')).toBeFocused();
});

test('a sheet closes when the browser goes back to another tab', async ({ page }) => {
  await getRailLink(page, 'Offers').click();
  await expect(getTitle(page, 'Offers')).toBeVisible();
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.getByRole('main').getByRole('button', { name: 'switch community' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});
