// A child process that serves the sample community from its own database until its parent disconnects.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '@hourkin/backend/server';
import { loadSettings } from '@hourkin/backend/settings';
import { createTemporaryDatabase } from '../../dev/database';
import { startMailbox } from '../../dev/mailbox';
import { probePort } from '../../dev/network';
import { seedSampleCommunity } from '../../dev/sample';

const parentDisconnected = once(process, 'disconnect');
const database = await createTemporaryDatabase();
const mailbox = await startMailbox();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-media-'));
const port = await probePort(0);

const server = await startServer(
  loadSettings({
    APP_SECRET: randomBytes(32).toString('hex'),
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    MAIL_FROM: 'Hourkin <hello@hourkin.test>',
    MEDIA_DIR: mediaDirectory,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailbox.url,
  }),
);

try {
  await seedSampleCommunity({ serverUrl: server.url, databaseUrl: database.url });
  if (process.connected) process.send?.(server.url);
  await parentDisconnected;
} finally {
  await server.stop();
  await Promise.all([mailbox.stop(), database.drop(), rm(mediaDirectory, { recursive: true })]);
}
