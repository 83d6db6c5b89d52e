import { memberRoutes } from '@hourkin/domain/api/members';
import type { Scene } from '../support/scenes';

const createMemberPath =
  (search: string, suffix = ''): Scene['path'] =>
  async ({ user, params }) => {
    const { items } = await user.call(memberRoutes.listMembers, { params, query: { search } });
    return `/members/${items[0]?.id}${suffix}`;
  };

export const scenes: Scene[] = [
  { name: 'own', account: 'priya', path: '/profile' },
  { name: 'own-empty', account: 'empty-community', path: '/profile' },
  { name: 'ledger', account: 'priya', path: '/profile/ledger' },
  { name: 'ledger-empty', account: 'empty-community', path: '/profile/ledger' },
  { name: 'badges', account: 'priya', path: '/profile/badges' },
  { name: 'edit', account: 'priya', path: '/profile/edit' },
  { name: 'statement', account: 'priya', path: '/profile/statement' },
  { name: 'statement-empty', account: 'empty-community', path: '/profile/statement' },
  { name: 'directory', account: 'walter', path: '/members' },
  {
    name: 'directory-empty',
    account: 'walter',
    path: '/members',
    steps: async (page) => {
      await page.getByRole('searchbox').fill('Zebedee');
      await page.getByText('Nobody found').waitFor();
    },
  },
  { name: 'member', account: 'denise', path: createMemberPath('Priya') },
  { name: 'member-reviews', account: 'walter', path: createMemberPath('Priya', '/reviews') },
  { name: 'impact', account: 'denise', path: '/admin/impact' },
  { name: 'impact-empty', account: 'empty-community', path: '/admin/impact' },
];
