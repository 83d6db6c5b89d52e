import { requestRoutes } from '@hourkin/domain/api/requests';
import { expect, it } from 'vitest';
import { createTestCommunity } from '../../../dev/apiClient';
import { createCompletedRequest, createOpenRequest } from '../../../dev/exchanges';
import { blockWrites } from './support/databaseFaults';
import { expectExchangesStoredOnce, startExchangeLoad } from './support/exchangeLoad';
import { createDeployment } from './support/serverProcess';

const CRASH_COUNT = 2;

it('stores each acknowledged write once when the process is killed during exchanges', async () => {
  const deployment = await createDeployment();
  let server = await deployment.startProcess();
  const load = await startExchangeLoad(() => server.url);

  for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex += 1) {
    await load.waitForNextExchange();
    await server.stop('SIGKILL');
    server = await deployment.startProcess();
  }

  await expectExchangesStoredOnce(deployment, await load.finishExchanges());
  expect([...load.failures]).toEqual(['network error']);
});

it('rolls back a closing review whose process is killed before the ledger is written', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const { community, walter, priya } = await createTestCommunity(server.url);
  const exchange = { communityId: community.id, requester: walter, volunteer: priya };
  const params = { id: (await createCompletedRequest(exchange)).id };
  await priya.call(requestRoutes.reviewRequest, { params, body: { stars: 5 } });
  const ledger = await blockWrites(deployment, 'ledger_entries');

  const body = { stars: 5, confirmed_minutes: 120 };
  await Promise.all([
    expect(walter.call(requestRoutes.reviewRequest, { params, body })).rejects.toThrow(TypeError),
    ledger.waitForBlockedWrite().then(() => server.stop('SIGKILL')),
  ]);
  await ledger.unblockWrites();

  // FOR UPDATE waits for the transaction of the killed process to end.
  const requests = await deployment.runSql('SELECT status FROM requests FOR UPDATE');
  expect(requests).toEqual([{ status: 'completed' }]);
  expect(await deployment.runSql('SELECT from_id FROM reviews')).toEqual([{ from_id: priya.id }]);
  expect(await deployment.runSql('SELECT id FROM ledger_entries')).toEqual([]);
});

it('lets a running process finish the job that a killed process had locked', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const { community, walter, priya } = await createTestCommunity(server.url);
  const notifications = await blockWrites(deployment, 'notifications');
  const request = await createOpenRequest({ communityId: community.id, requester: walter });
  await notifications.waitForBlockedWrite();
  await deployment.startProcess();

  await server.stop('SIGKILL');
  await notifications.unblockWrites();

  await deployment.waitForJobs();
  expect(
    await deployment.runSql('SELECT subject_id FROM notifications WHERE user_id = $1', [priya.id]),
  ).toEqual([{ subject_id: request.id }]);
});
