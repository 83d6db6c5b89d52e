import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createOpenRequest } from '../../../dev/exchanges';
import { createPdf, uploadFile } from '../../../dev/files';
import { startMailbox } from '../../../dev/mailbox';
import { openChangeStream } from './support/changeStream';
import { RECOVERY_TIMEOUT } from './support/databaseFaults';
import {
  createApiClient,
  createTestCommunity,
  signUpUser,
  startTestServer,
} from './support/testServer';

const mailbox = await startMailbox();
let isSmtpAvailable = true;
const smtpProxy = createServer((socket) => {
  if (!isSmtpAvailable) return void socket.resetAndDestroy();
  const mailboxSocket = connect(Number(new URL(mailbox.url).port), '127.0.0.1');
  pipeline(socket, mailboxSocket, socket, () => socket.destroy());
});
await once(smtpProxy.listen(0, '127.0.0.1'), 'listening');
afterAll(async () => {
  smtpProxy.close();
  await mailbox.stop();
});

const server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${smtpProxy.address().port}` });
const { community, params, walter, priya } = await createTestCommunity(server.url);
await server.waitForJobs();

describe('an unavailable SMTP server', () => {
  const startSmtpOutage = () => {
    isSmtpAvailable = false;
    onTestFinished(() => void (isSmtpAvailable = true));
  };

  it('makes a request for a sign-in code answer 503', async () => {
    startSmtpOutage();
    const call = createApiClient(server.url).call(authRoutes.signInByMagicLink, {
      body: { email: priya.email },
    });
    await expect(call).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it('delays the confirmation mail of a sign-up until it is back', async () => {
    startSmtpOutage();
    const user = await signUpUser(server.url);
    const listFailedJobs = () =>
      server.runSql('SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
    await expect.poll(listFailedJobs, RECOVERY_TIMEOUT).toHaveLength(1);

    isSmtpAvailable = true;

    expect(await mailbox.waitForCode(user.email)).toMatch(/^\d{8}$/);
  });
});

describe('an unwritable media directory', () => {
  it('makes uploads answer 503 until it is repaired', async () => {
    // Permissions do not restrict root, so a regular file replaces the directory.
    await rm(server.mediaDirectory, { recursive: true });
    await writeFile(server.mediaDirectory, '');
    await expect(uploadFile(priya, createPdf())).rejects.toMatchObject({
      status: 503,
      code: 'media_unavailable',
    });

    await rm(server.mediaDirectory);
    await mkdir(server.mediaDirectory);
    expect(await uploadFile(priya, createPdf())).toMatchObject({ file_name: 'Minutes.pdf' });
  });
});

describe('a client that stops reading its stream', () => {
  const CHANGE_BYTES = 64 * 1024;
  /** More than the kernel's socket buffers hold. */
  const TOTAL_BYTES = 64 * 1024 * 1024;

  it('is disconnected while other streams continue', async () => {
    const activeStream = await openChangeStream(walter, community.id);
    const url = server.url + buildRouteUrl(communityRoutes.streamChanges, { params });
    const headers = { Authorization: `Bearer ${priya.token}` };
    const [pausedResponse] = await once(get(url, { headers }), 'response');
    const disconnection = once(pausedResponse, 'error');

    for (let sentBytes = 0; sentBytes < TOTAL_BYTES; sentBytes += CHANGE_BYTES) {
      server.services.streams.dispatchMessage({
        type: 'change',
        communityId: community.id,
        change: { kind: 'post', id: 'x'.repeat(CHANGE_BYTES) },
        recipientIds: [priya.id],
      });
      await yieldToEventLoop();
    }
    pausedResponse.resume();

    expect(await disconnection).toMatchObject([{ code: 'ECONNRESET' }]);
    const request = await createOpenRequest({ communityId: community.id, requester: priya });
    await activeStream.waitForChange({ kind: 'request', id: request.id });
  });
});
