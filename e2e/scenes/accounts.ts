import { communityRoutes } from '@hourkin/domain/api/communities';
import { authRoutes } from '@hourkin/domain/api/auth';
import { createTestCommunity } from '../../dev/apiClient';
import { createClickStep, type Scene } from '../support/scenes';

const LONG_NAME = 'The Upper Riverside and Old Quay Neighbours’ Time Bank Trust';
const USER_AGENTS = ['okhttp/4.12.0', 'Mozilla/5.0 (Windows NT 10.0) Firefox/133.0'];

export const scenes: Scene[] = [
  { name: 'sign-in', account: 'signed-out', path: '/sign-in' },
  { name: 'sign-up', account: 'signed-out', path: '/sign-up' },
  {
    name: 'code-entry',
    account: 'signed-out',
    path: '/magic-link?email=walter%40example.org',
    steps: createClickStep('Type it in'),
  },
  { name: 'new-password', account: 'priya', path: '/new-password?reason=revoked' },
  { name: 'guest-invitation', account: 'signed-out', path: '/join/W7MQ4X' },
  {
    name: 'member-invitation',
    account: 'empty-community',
    path: async ({ serverUrl }) =>
      `/join/${(await createTestCommunity(serverUrl)).community.join_code}`,
  },
  { name: 'picker-empty', account: 'no-community', path: '/communities' },
  { name: 'create-community', account: 'no-community', path: '/communities/new' },
  { name: 'join-with-code', account: 'no-community', path: '/communities/join' },
  { name: 'joining-code', account: 'empty-community', path: '/code?created=true' },
  {
    name: 'switcher',
    account: 'empty-community',
    path: async ({ user }) => {
      await user.call(communityRoutes.createCommunity, { body: { name: LONG_NAME } });
      return '/feed';
    },
    steps: createClickStep('switch community'),
  },
  { name: 'settings', account: 'priya', path: '/settings' },
  { name: 'change-email', account: 'priya', path: '/settings/email' },
  {
    name: 'devices',
    account: 'empty-community',
    path: async ({ user }) => {
      for (const userAgent of USER_AGENTS) {
        await user.call(authRoutes.signIn, { body: user }, { 'User-Agent': userAgent });
      }
      return '/settings/devices';
    },
  },
  {
    name: 'delete-confirmation',
    account: 'priya',
    path: '/settings/delete-account',
    steps: createClickStep('Delete my account'),
  },
  { name: 'privacy', account: 'signed-out', path: '/privacy' },
];
