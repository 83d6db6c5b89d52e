import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { HEARTBEAT_EVENT, HEARTBEAT_HEADER } from '@hourkin/domain/changes';
import { expect, it } from 'vitest';
import { openChangeStream } from '../../__tests__/support/changeStream';
import { startServerProcess } from '../../__tests__/support/serverProcess';
import {
  createApiClient,
  createTestCommunity,
  startTestServer,
} from '../../__tests__/support/testServer';
import { publishChange } from '../messages';

const server = await startTestServer();
const { db } = server.services;

it('delivers a change that another server process committed', async () => {
  const { community, params, admin, priya } = await createTestCommunity(server.url);
  const otherServer = await startServerProcess(server.environment);
  const stream = await openChangeStream(priya, community.id);

  await createApiClient(otherServer.url, admin.token).call(communityRoutes.updateCommunity, {
    params,
    body: { name: 'Hillside' },
  });

  await stream.waitForChange({ kind: 'community', id: community.id });
});

it('drops the change of a transaction that rolls back', async () => {
  const { community, priya } = await createTestCommunity(server.url);
  const stream = await openChangeStream(priya, community.id);

  const failingTransaction = db.transaction(async (transaction) => {
    await publishChange({ db: transaction, communityId: community.id }, 'post', 'rolled-back');
    throw new Error('rollback');
  });
  await expect(failingTransaction).rejects.toThrow('rollback');
  await publishChange({ db, communityId: community.id }, 'post', 'committed');

  await stream.waitForChange({ kind: 'post', id: 'committed' });
  expect(stream.changes).not.toContainEqual({ kind: 'post', id: 'rolled-back' });
});

it('withholds changes meant for another member or community', async () => {
  const { community, priya, walter } = await createTestCommunity(server.url);
  const other = await createTestCommunity(server.url);
  const stream = await openChangeStream(priya, community.id);

  await publishChange({ db, communityId: community.id }, 'post', 'private', [walter.id]);
  await publishChange({ db, communityId: other.community.id }, 'post', 'private');
  await publishChange({ db, communityId: community.id }, 'post', 'public');

  await stream.waitForChange({ kind: 'post', id: 'public' });
  expect(stream.changes).not.toContainEqual({ kind: 'post', id: 'private' });
});

it('ends when its session signs out', async () => {
  const { community, priya } = await createTestCommunity(server.url);
  const stream = await openChangeStream(priya, community.id);
  await priya.call(authRoutes.signOut);
  await expect(stream.closed).resolves.toBeUndefined();
});

it.each([
  ['comments by default', {}, false],
  ['events on request', { [HEARTBEAT_HEADER]: '1' }, true],
])('sends heartbeats as %s', async (_name, headers, isEventExpected) => {
  const { community, priya } = await createTestCommunity(server.url);
  const stream = await openChangeStream(priya, community.id, headers);

  await publishChange({ db, communityId: community.id }, 'post', 'first');

  await stream.waitForChange({ kind: 'post', id: 'first' });
  expect(stream.changes.some(({ kind }) => kind === HEARTBEAT_EVENT)).toBe(isEventExpected);
});
