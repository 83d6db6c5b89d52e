import { communityRoutes } from '@hourkin/domain/api/communities';
import { expect, it } from 'vitest';
import {
  createTestCommunity,
  signUpUser,
  startTestServer,
} from '../../__tests__/support/testServer';

const server = await startTestServer();
const { createCommunity, joinCommunity, listCommunities } = communityRoutes;
const headers = { 'Idempotency-Key': 'key-1' };

const createWithKey = (user) => user.call(createCommunity, { body: { name: 'Hillside' } }, headers);

it('executes concurrent calls with one key once', async () => {
  const user = await signUpUser(server.url);
  const results = await Promise.all(Array.from({ length: 5 }, () => createWithKey(user)));

  const { items } = await user.call(listCommunities);
  expect(items).toHaveLength(1);
  expect(results).toEqual(Array(5).fill(items[0]));
});

it('keeps the keys of different users apart', async () => {
  const first = await createWithKey(await signUpUser(server.url));
  const second = await createWithKey(await signUpUser(server.url));
  expect(second.id).not.toBe(first.id);
});

it('frees the key of a failed write', async () => {
  const { community } = await createTestCommunity(server.url);
  const user = await signUpUser(server.url);
  await user.send(joinCommunity, { body: { code: '000000' } }, headers);

  const joined = await user.call(joinCommunity, { body: { code: community.join_code } }, headers);
  expect(joined.id).toBe(community.id);
});

it('rejects a key that was used on another route', async () => {
  const user = await signUpUser(server.url);
  const { join_code: code } = await createWithKey(user);
  await expect(user.call(joinCommunity, { body: { code } }, headers)).rejects.toMatchObject({
    status: 409,
  });
});
