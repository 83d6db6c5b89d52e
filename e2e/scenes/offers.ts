import { offerRoutes, type OfferFilter } from '@hourkin/domain/api/offers';
import type { Scene } from '../support/scenes';

/** The path of the last class with `title` in a list. */
const findClassPath =
  (filter: OfferFilter, title: string, suffix = ''): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(offerRoutes.listOffers, { params, query: { filter } });
    const offer = items.filter((item) => item.title === title).at(-1);
    if (!offer) throw new Error(`The ${filter} list has no class with the title "${title}"`);
    return `/offers/${offer.id}${suffix}`;
  };

export const scenes: Scene[] = [
  { name: 'upcoming', account: 'walter', path: '/offers' },
  { name: 'teaching', account: 'tom', path: '/offers?filter=teaching' },
  { name: 'empty', account: 'empty-community', path: '/offers' },
  { name: 'new', account: 'tom', path: '/offers/new' },
  { name: 'open', account: 'walter', path: findClassPath('upcoming', 'Tai chi in the park') },
  { name: 'joined', account: 'walter', path: findClassPath('upcoming', 'Guitar for beginners') },
  { name: 'credited', account: 'tom', path: findClassPath('teaching', 'Guitar for beginners') },
  {
    name: 'thread',
    account: 'priya',
    path: findClassPath('upcoming', 'Guitar for beginners', '/messages'),
  },
  {
    name: 'edit',
    account: 'tom',
    path: findClassPath('upcoming', 'Guitar for beginners', '/edit'),
  },
  {
    name: 'cancel',
    account: 'tom',
    path: findClassPath('upcoming', 'Guitar for beginners'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'More options' }).click();
      await page.getByRole('button', { name: 'Cancel class' }).click();
    },
  },
  {
    name: 'attendance',
    account: 'tom',
    path: findClassPath('waiting', 'Ukulele in an evening'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Tick who came' }).click();
      await page.getByRole('checkbox', { name: 'Walter Hughes' }).click();
      await page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
    },
  },
  {
    name: 'review',
    account: 'samir',
    path: findClassPath('waiting', 'Fix a dripping tap'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Review the class' }).click();
      await page.getByRole('radio', { name: '5 stars' }).click();
    },
  },
];
