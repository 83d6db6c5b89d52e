import { expect, it } from 'vitest';
import { createTestCommunity, signInUser, signUpUser } from '../../../dev/apiClient';
import { createOpenRequest } from '../../../dev/exchanges';
import { migrations } from '../db/migrations';
import { openChangeStream } from './support/changeStream';
import { blockWrites } from './support/databaseFaults';
import { createDeployment } from './support/serverProcess';

it('refuses to start without a required setting, and names it', async () => {
  const deployment = await createDeployment({ APP_SECRET: undefined });
  await expect(deployment.startProcess()).rejects.toThrow(
    'Server exited with code 1: Setting APP_SECRET is required',
  );
});

it('applies each migration once when two processes start on an empty database', async () => {
  const deployment = await createDeployment();

  const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);

  expect(await deployment.runSql('SELECT name FROM migrations')).toHaveLength(migrations.length);
  const { id, email, password } = await signUpUser(first.url);
  expect(await signInUser(second.url, { email, password })).toMatchObject({ id });
});

it('closes streams on SIGTERM and finishes the request in progress', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const { community, walter, priya } = await createTestCommunity(server.url);
  const stream = await openChangeStream(priya, community.id);
  const requests = await blockWrites(deployment, 'requests');
  const pendingRequest = createOpenRequest({ communityId: community.id, requester: walter });
  await requests.waitForBlockedWrite();

  const exitCode = server.stop('SIGTERM');
  await stream.closed;
  await requests.unblockWrites();

  expect(await pendingRequest).toMatchObject({ status: 'open' });
  expect(await exitCode).toBe(0);
});
