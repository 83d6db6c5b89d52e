import { once } from 'node:events';
import { startServer } from './server';
import { loadSettings } from './settings';

const runServer = async (): Promise<void> => {
  const server = await startServer(loadSettings(process.env));
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.services.logger.info({ url: server.url }, 'Server is listening');
  await shutdownSignal;
  await server.stop();
};

try {
  await runServer();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
