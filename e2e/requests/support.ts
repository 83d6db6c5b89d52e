import { requestRoutes } from '@hourkin/domain/api/requests';
import type { Page } from '@playwright/test';
import type { UserClient } from '../../dev/apiClient';
import type { ExchangeOptions } from '../../dev/exchanges';
import { test as base, expect } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';

export const TITLE = 'Clear the back garden';

export const test = base.extend<{ exchange: ExchangeOptions }>({
  /** Priya helps Walter. */
  exchange: ({ testCommunity: { community, walter, priya } }, provide) =>
    provide({ communityId: community.id, requester: walter, volunteer: priya, title: TITLE }),
});

export const fetchRequest = (client: UserClient, id: string) =>
  client.call(requestRoutes.getRequest, { params: { id } });

export const chooseMenuItem = async (page: Page, name: string): Promise<void> => {
  await getButton(page, 'More options').click();
  const menu = page.getByRole('dialog', { name: TITLE });
  await menu.getByRole('button', { name }).click();
  await expect(menu).toBeHidden();
};

export const sendReview = async (page: Page): Promise<void> => {
  await page.getByRole('radio', { name: '5 stars' }).check();
  await getButton(page, 'Send review').click();
};

export const fillNewRequest = async (page: Page, hours: string): Promise<void> => {
  await getTextbox(page, 'Title').fill(TITLE);
  await page.getByRole('combobox', { name: 'Category' }).selectOption('gardening');
  await getTextbox(page, 'Estimated hours').fill(hours);
};
