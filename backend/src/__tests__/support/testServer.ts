import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/database';
import { startMailbox } from '../../../../dev/mailbox';
import { createLogger } from '../../logger';
import { startServer } from '../../server';
import { loadSettings } from '../../settings';

export * from '../../../../dev/apiClient';

/**
 * Starts the real server with its own database, mailbox and media directory.
 * Await it at the top level of a test file; everything is removed after the file's tests.
 */
export const startTestServer = async (environmentOverrides = {}) => {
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
    ...environmentOverrides,
  };

  const logLines: string[] = [];
  const settings = loadSettings(environment);
  const logger = createLogger(settings, { write: (line) => logLines.push(line) });
  const { url, services, stop } = await startServer(settings, logger);
  // File links need the port, which is known only after the server has started.
  settings.API_URL = url;

  afterAll(async () => {
    await stop();
    await Promise.all([
      mailbox.stop(),
      database.drop(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  });

  const runSql = (sql: string, values?: unknown[]) => services.db.query(sql, values);

  /** Waits until every job that is due has finished. */
  const waitForJobs = async () => {
    const selectDueJobs =
      'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0';
    await vi.waitFor(async () => expect(await runSql(selectDueJobs)).toEqual([]), {
      timeout: 20_000,
    });
  };

  return { url, services, environment, mailbox, mediaDirectory, logLines, runSql, waitForJobs };
};
