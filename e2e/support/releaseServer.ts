import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/database';
import { startMailbox } from '../../dev/mailbox';
import { isRunning, probePort, waitForStartup } from '../../dev/network';

const SERVER_ENTRY = 'dist/server/main.js';
const WEB_ENTRY = 'dist/web/index.html';

export type ReleaseServer = Awaited<ReturnType<typeof startReleaseServer>>;

/**
 * Runs the release build on a free port, with its own database, mailbox and media directory.
 * `environment` adds or overrides server settings.
 */
export const startReleaseServer = async (environment: NodeJS.ProcessEnv = {}) => {
  if (![SERVER_ENTRY, WEB_ENTRY].every(existsSync)) {
    throw new Error(`${SERVER_ENTRY} or ${WEB_ENTRY} is missing. Run "npm run build" first.`);
  }

  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-media-'));
  const port = await probePort(0);
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, ['--enable-source-maps', SERVER_ENTRY], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Hourkin <hello@hourkin.test>',
      MEDIA_DIR: mediaDirectory,
      APP_SECRET: randomBytes(32).toString('hex'),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
    await Promise.all([mailbox.stop(), database.drop(), rm(mediaDirectory, { recursive: true })]);
  };

  await waitForStartup(child, `${url}/api/v1/health`);
  if (!isRunning(child)) {
    await stop();
    throw new Error(`${SERVER_ENTRY} exited with code ${child.exitCode} during startup`);
  }
  return { url, databaseUrl: database.url, mailbox, stop };
};
