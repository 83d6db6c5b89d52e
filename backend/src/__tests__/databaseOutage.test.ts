import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { systemRoutes } from '@hourkin/domain/api/system';
import { expect, it, vi } from 'vitest';
import { createTestCommunity } from '../../../dev/apiClient';
import { createOpenRequest } from '../../../dev/exchanges';
import { openChangeStream } from './support/changeStream';
import { blockWrites, RECOVERY_TIMEOUT, startDatabaseOutage } from './support/databaseFaults';
import { expectExchangesStoredOnce, startExchangeLoad } from './support/exchangeLoad';
import { createDeployment } from './support/serverProcess';

const OUTAGE_COUNT = 3;

const startCommunityServer = async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  return { deployment, server, ...(await createTestCommunity(server.url)) };
};

it('stores each acknowledged write once when connections drop during exchanges', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const load = await startExchangeLoad(() => server.url);

  for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex += 1) {
    await load.waitForNextExchange();
    const { endOutage } = await startDatabaseOutage(deployment);
    await expect.poll(() => load.failures, RECOVERY_TIMEOUT).toContain(503);
    await endOutage();
  }

  await expectExchangesStoredOnce(deployment, await load.finishExchanges());
  expect([...load.failures]).toEqual([503]);
});

it('answers 503 to every kind of call during an outage', async () => {
  const { deployment, params, admin } = await startCommunityServer();
  const calls = [
    [systemRoutes.getHealth, {}],
    [authRoutes.signIn, { body: { email: admin.email, password: admin.password } }],
    [requestRoutes.listRequests, { params }],
    [communityRoutes.updateCommunity, { params, body: { name: 'Hillside' } }],
    [communityRoutes.streamChanges, { params }],
  ];

  await startDatabaseOutage(deployment);

  for (const [route, input] of calls) {
    await expect(admin.call(route, input)).rejects.toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
  }
});

it('ends streams in an outage and delivers changes to new streams after it', async () => {
  const { deployment, community, walter, priya } = await startCommunityServer();
  const oldStream = await openChangeStream(priya, community.id);

  const { endOutage } = await startDatabaseOutage(deployment);
  await oldStream.closed;
  await endOutage();

  const stream = await vi.waitFor(() => openChangeStream(priya, community.id), RECOVERY_TIMEOUT);
  const request = await createOpenRequest({ communityId: community.id, requester: walter });
  await stream.waitForChange({ kind: 'request', id: request.id });
});

it('finishes a job that an outage interrupted', async () => {
  const { deployment, community, walter, priya } = await startCommunityServer();
  const notifications = await blockWrites(deployment, 'notifications');
  const request = await createOpenRequest({ communityId: community.id, requester: walter });
  await notifications.waitForBlockedWrite();

  const { endOutage } = await startDatabaseOutage(deployment);
  await expect(priya.call(systemRoutes.getHealth)).rejects.toMatchObject({ status: 503 });
  await endOutage();

  await deployment.waitForJobs();
  expect(
    await deployment.runSql('SELECT subject_id FROM notifications WHERE user_id = $1', [priya.id]),
  ).toEqual([{ subject_id: request.id }]);
});

it('exits with code 0 on SIGTERM during an outage', async () => {
  const { deployment, server } = await startCommunityServer();
  await startDatabaseOutage(deployment);
  expect(await server.stop('SIGTERM')).toBe(0);
});
