import { adminRoutes } from '@hourkin/domain/api/admin';
import { memberRoutes } from '@hourkin/domain/api/members';
import type { UserClient } from '../../dev/apiClient';
import { clickButton } from '../support/locators';
import { createClickStep, type Scene } from '../support/scenes';

interface Lookup {
  user: UserClient;
  params: { id: string };
}

const findMemberId = async ({ user, params }: Lookup, search: string): Promise<string> => {
  const { items } = await user.call(memberRoutes.listMembers, { params, query: { search } });
  if (!items[0]) throw new Error(`No sample member matches "${search}"`);
  return items[0].id;
};

const findCorrectedExchangePath = async (lookup: Lookup): Promise<string> => {
  const params = { ...lookup.params, user_id: await findMemberId(lookup, 'Samir') };
  const { items } = await lookup.user.call(adminRoutes.listMemberExchanges, { params });
  return `/admin/exchanges/${items.find((exchange) => exchange.corrections.length > 0)?.id}`;
};

const findReportPath = async ({ user, params }: Lookup): Promise<string> => {
  const query = { kind: 'report' } as const;
  const { items } = await user.call(adminRoutes.listAttentionItems, { params, query });
  return `/admin/reports/${items[0]?.id}`;
};

const findTeacherPath = async (lookup: Lookup) =>
  `/admin/members/${await findMemberId(lookup, 'Tom')}`;

export const scenes: Scene[] = [
  { name: 'panel', account: 'denise', path: '/admin' },
  { name: 'attention', account: 'denise', path: '/admin/attention' },
  { name: 'attention-empty', account: 'empty-community', path: '/admin/attention' },
  {
    name: 'missing-review-sheet',
    account: 'denise',
    path: '/admin/attention',
    steps: createClickStep('Enter the review'),
  },
  { name: 'members', account: 'denise', path: '/admin/members' },
  { name: 'member', account: 'denise', path: findTeacherPath },
  {
    name: 'remove-sheet',
    account: 'denise',
    path: findTeacherPath,
    steps: createClickStep('Remove from community'),
  },
  {
    name: 'exchanges',
    account: 'denise',
    path: async (lookup) => `/admin/members/${await findMemberId(lookup, 'Samir')}/exchanges`,
  },
  { name: 'exchange', account: 'denise', path: findCorrectedExchangePath },
  {
    name: 'correction-sheet',
    account: 'denise',
    path: findCorrectedExchangePath,
    steps: createClickStep('Correct the hours'),
  },
  { name: 'report', account: 'denise', path: findReportPath },
  { name: 'details', account: 'denise', path: '/admin/details' },
  { name: 'log', account: 'denise', path: '/admin/log' },
  {
    name: 'report-sheet',
    account: 'priya',
    path: async (lookup) => `/members/${await findMemberId(lookup, 'Grace')}`,
    steps: async (page) => {
      await clickButton(page, 'More options');
      await clickButton(page, 'Report to the admins');
      await page.getByRole('button', { name: 'Send report' }).waitFor();
    },
  },
  { name: 'blocked', account: 'ana', path: '/settings/blocked' },
  { name: 'leave-sheet', account: 'priya', path: '/settings', steps: createClickStep('Leave') },
];
