import { requestRoutes, type RequestFilter } from '@hourkin/domain/api/requests';
import type { Scene } from '../support/scenes';

/** The path of the sample request that matches `search`. */
const findRequestPath =
  (filter: RequestFilter, search: string, suffix = ''): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(requestRoutes.listRequests, {
      params,
      query: { filter, search },
    });
    if (!items[0]) throw new Error(`No sample request matches filter ${filter} and "${search}"`);
    return `/requests/${items[0].id}${suffix}`;
  };

export const scenes: Scene[] = [
  { name: 'open', account: 'walter', path: '/requests' },
  { name: 'accepted', account: 'priya', path: '/requests?filter=accepted' },
  { name: 'empty', account: 'empty-community', path: '/requests' },
  {
    name: 'search',
    account: 'priya',
    path: '/requests',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Search requests' }).click();
      await page.getByRole('searchbox').fill('quay');
      await page.getByText('Lift to the eye clinic').waitFor({ state: 'hidden' });
    },
  },
  { name: 'new', account: 'walter', path: '/requests/new' },
  { name: 'edit', account: 'mei', path: findRequestPath('mine', 'tablet', '/edit') },
  { name: 'detail-open', account: 'priya', path: findRequestPath('open', 'eye clinic') },
  { name: 'detail-accepted', account: 'priya', path: findRequestPath('accepted', 'tablet') },
  { name: 'detail-review-due', account: 'walter', path: findRequestPath('mine', 'frost') },
  { name: 'detail-closed', account: 'walter', path: findRequestPath('mine', 'granddaughter') },
  {
    name: 'complete-sheet',
    account: 'priya',
    path: findRequestPath('accepted', 'tablet'),
    steps: (page) => page.getByRole('button', { name: 'Mark complete' }).click(),
  },
  {
    name: 'review-sheet',
    account: 'walter',
    path: findRequestPath('mine', 'frost'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Review and confirm hours' }).click();
      await page.getByRole('radio', { name: '5 stars' }).check();
      await page.getByRole('textbox', { name: 'Hours to credit' }).fill('2');
      await page
        .getByRole('textbox', { name: 'Comment' })
        .fill('Cheerful, careful, and she took the bags away.');
    },
  },
  {
    name: 'cancel-sheet',
    account: 'mei',
    path: findRequestPath('mine', 'tablet'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'More options' }).click();
      await page.getByRole('button', { name: 'Cancel request' }).click();
      await page.getByRole('button', { name: 'Keep the request' }).waitFor();
    },
  },
  { name: 'thread', account: 'walter', path: findRequestPath('mine', 'frost', '/messages') },
];
