import { fork } from 'node:child_process';
import { once } from 'node:events';

const ENTRY_PATH = require.resolve('./serveSample.mts');

/** Starts the real server in a child process, because it cannot load under a React Native preset. */
export const startSampleServer = async () => {
  const child = fork(ENTRY_PATH, { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error(`${ENTRY_PATH} exited with code ${child.exitCode} during startup`);
  }

  const stop = async (): Promise<void> => {
    child.disconnect();
    await exited;
  };
  return { url, stop };
};
