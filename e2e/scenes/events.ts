import { eventRoutes } from '@hourkin/domain/api/events';
import type { Page } from '@playwright/test';
import { clickButton } from '../support/locators';
import type { Scene } from '../support/scenes';

const findEventPath =
  (title: string, filter: 'upcoming' | 'proposals', suffix = ''): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(eventRoutes.listEvents, { params, query: { filter } });
    const event = items.find((item) => item.title === title);
    if (!event) throw new Error(`The ${filter} list has no event with title "${title}"`);
    return `/events/${event.id}${suffix}`;
  };

const FUNDRAISER_TITLE = 'Supper for the hall roof';
const fundraiserPath = findEventPath(FUNDRAISER_TITLE, 'upcoming');
const proposalPath = findEventPath('Lantern walk along the quay', 'proposals');

const fillFundraiserBasics = async (page: Page) => {
  await page.getByRole('radio', { name: 'Fundraiser' }).check();
  await page.getByLabel('Title').fill('Quiz night for the playground');
  await page.getByLabel('Description').fill('Teams of up to six. Bring a pen and your own snacks.');
  await page.getByLabel('Committee').selectOption('Hall committee');
  await clickButton(page, 'Next');
};

export const scenes: Scene[] = [
  { name: 'upcoming', account: 'denise', path: '/events' },
  { name: 'upcoming-empty', account: 'empty-community', path: '/events' },
  { name: 'month', account: 'priya', path: '/events?view=month' },
  { name: 'detail', account: 'priya', path: findEventPath('Spring planting day', 'upcoming') },
  { name: 'fundraiser', account: 'tom', path: fundraiserPath },
  {
    name: 'record-amount',
    account: 'tom',
    path: fundraiserPath,
    steps: async (page) => {
      await clickButton(page, 'Record an amount');
      await page.getByRole('textbox', { name: 'Amount' }).fill('1250,5');
    },
  },
  { name: 'edit', account: 'tom', path: findEventPath(FUNDRAISER_TITLE, 'upcoming', '/edit') },
  { name: 'new-schedule', account: 'walter', path: '/events/new', steps: fillFundraiserBasics },
  {
    name: 'new-preview',
    account: 'denise',
    path: '/events/new',
    steps: async (page) => {
      await fillFundraiserBasics(page);
      await page.getByLabel('Location').fill('Riverside Hall');
      await clickButton(page, 'Next');
      await page.getByLabel('Fundraising goal').fill('750');
      await clickButton(page, 'Next');
    },
  },
  { name: 'proposals', account: 'denise', path: '/events/proposals' },
  { name: 'proposal', account: 'denise', path: proposalPath },
  {
    name: 'proposal-decline',
    account: 'denise',
    path: proposalPath,
    steps: (page) => clickButton(page, 'Decline'),
  },
];
