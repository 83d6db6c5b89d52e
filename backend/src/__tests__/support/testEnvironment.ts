import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/database';
import { startMailbox } from '../../../../dev/mailbox';

const SELECT_DUE_JOBS =
  'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0';

/** Creates an empty database, a mailbox and a media directory, and the settings that name them. */
export const createTestEnvironment = async (overrides = {}) => {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-media-'));
  const environment = {
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hourkin@example.org',
    MEDIA_DIR: mediaDirectory,
    APP_SECRET: randomBytes(32).toString('hex'),
    ...overrides,
  };

  const removeEnvironment = async () => {
    await Promise.all([
      mailbox.stop(),
      database.drop(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  };

  return { environment, mailbox, mediaDirectory, removeEnvironment };
};

/** Waits until every job that is due has finished. */
export const waitForDueJobs = (runSql: (sql: string) => Promise<unknown[]>) =>
  vi.waitFor(async () => expect(await runSql(SELECT_DUE_JOBS)).toEqual([]), {
    timeout: 40_000,
    interval: 100,
  });
