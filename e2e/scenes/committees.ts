import { committeeRoutes } from '@hourkin/domain/api/committees';
import type { Scene } from '../support/scenes';

const findFirstCommitteePath =
  (view: string): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(committeeRoutes.listCommittees, { params });
    return `/committees/${items[0]?.id}?view=${view}`;
  };

export const scenes: Scene[] = [
  { name: 'list', account: 'denise', path: '/events?view=committees' },
  {
    name: 'new',
    account: 'empty-community',
    path: '/committees',
    steps: (page) => page.getByRole('button', { name: 'New committee' }).click(),
  },
  { name: 'events', account: 'priya', path: findFirstCommitteePath('events') },
  { name: 'posts', account: 'priya', path: findFirstCommitteePath('posts') },
  { name: 'members', account: 'denise', path: findFirstCommitteePath('members') },
];
