import { afterAll } from 'vitest';
import { createLogger } from '../../logger';
import { startServer } from '../../server';
import { loadSettings } from '../../settings';
import { createTestEnvironment, waitForDueJobs } from './testEnvironment';

export * from '../../../../dev/apiClient';

/**
 * Starts the real server with its own database, mailbox and media directory.
 * Await it at the top level of a test file; everything is removed after the file's tests.
 */
export const startTestServer = async (environmentOverrides = {}) => {
  const { environment, mailbox, mediaDirectory, removeEnvironment } =
    await createTestEnvironment(environmentOverrides);

  const logLines: string[] = [];
  const settings = loadSettings(environment);
  const logger = createLogger(settings, { write: (line) => logLines.push(line) });
  const { url, services, stop } = await startServer(settings, logger);
  // File links need the port, which is known only after the server has started.
  settings.API_URL = url;

  afterAll(async () => {
    await stop();
    await removeEnvironment();
  });

  const runSql = (sql: string, values?: unknown[]) => services.db.query(sql, values);
  const waitForJobs = () => waitForDueJobs(runSql);

  return { url, services, environment, mailbox, mediaDirectory, logLines, runSql, waitForJobs };
};
