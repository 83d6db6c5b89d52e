import { expect, test } from 'vitest';
import {
  createTestCommunity,
  signUpUser,
  startTestServer,
} from '../../__tests__/support/testServer';
import { authenticateMember } from '../access';

const server = await startTestServer();

test('checks each of several simultaneous callers by their own token', async () => {
  const { community, admin, walter } = await createTestCommunity(server.url);
  const outsider = await signUpUser(server.url);

  const results = await Promise.allSettled(
    [admin.token, 'unknown', outsider.token, walter.token].map((bearerToken) =>
      authenticateMember({ ...server.services, bearerToken }, 'communities', community.id),
    ),
  );
  expect(results.map(({ value, reason }) => value?.userId ?? reason.status)).toEqual([
    admin.id,
    401,
    404,
    walter.id,
  ]);
});
