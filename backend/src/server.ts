import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { ServiceContext } from './context';
import { createAuxiliaryPool, createDataSource } from './db/dataSource';
import { migrateDatabase } from './db/migrate';
import { createRateLimiter } from './db/rateLimiter';
import { createHttpServer } from './http/httpServer';
import { createWorkerLogger } from './jobs/runner';
import { startWorker } from './jobs/worker';
import { startChangeListener } from './live/listener';
import { createStreamRegistry } from './live/streamRegistry';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createDiskMediaStore } from './media/store';
import type { Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  services: ServiceContext;
  /** Finishes the requests under way, closes streams, and releases every connection. */
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the job worker, the change listener and the HTTP server. */
export const startServer = async (
  settings: Settings,
  logger: Logger = createLogger(settings),
): Promise<RunningServer> => {
  const dataSource = await createDataSource(settings, logger).initialize();
  const auxiliaryPool = createAuxiliaryPool(settings, logger);
  await migrateDatabase(dataSource, auxiliaryPool, createWorkerLogger(logger));

  const services: ServiceContext = {
    db: dataSource.manager,
    settings,
    logger,
    mailer: createSmtpMailer(settings),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIR),
    rateLimiter: createRateLimiter(auxiliaryPool, settings),
    streams: createStreamRegistry(),
  };
  const listener = await startChangeListener(services);
  const worker = startWorker(services, auxiliaryPool);

  const httpServer = createHttpServer(createApp(services));
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const { address, family, port } = httpServer.address() as AddressInfo;

  const closeHttpServer = async () => {
    // close() ends only the keep-alive connections that are idle at the time of the call.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(timeout);
  };

  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    services,
    stop: async () => {
      await Promise.all([closeHttpServer(), listener.stop(), worker.stop()]);
      await Promise.all([dataSource.destroy(), auxiliaryPool.end()]);
    },
  };
};
