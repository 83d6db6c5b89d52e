import { communityRoutes } from '@hourkin/domain/api/communities';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { expect, test } from 'vitest';
import { createTestCommunity, startTestServer } from '../../__tests__/support/testServer';

const server = await startTestServer();

test.each([
  { change: 'a removal', updates: [{ status: 'removed' }], expectedCount: 2 },
  {
    change: 'a restoration',
    updates: [{ status: 'removed' }, { status: 'active' }],
    expectedCount: 3,
  },
  { change: 'a promotion', updates: [{ role: 'admin' }], expectedCount: 3 },
])('counts $expectedCount of 3 members after $change', async ({ updates, expectedCount }) => {
  const { admin, walter, params } = await createTestCommunity(server.url);
  for (const body of updates) {
    await admin.call(membershipRoutes.updateMember, {
      params: { ...params, user_id: walter.id },
      body,
    });
  }
  const community = await admin.call(communityRoutes.getCommunity, { params });
  expect(community.member_count).toBe(expectedCount);
});
