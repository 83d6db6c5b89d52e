import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../main.ts', import.meta.url));

/** Starts the server's entry point as a child process. The caller must call `stop`. */
export const startServerProcess = async (environment: Record<string, string>) => {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Server is listening')) resolve(JSON.parse(line).url);
    });
    child.once('exit', (exitCode) => reject(new Error(`Server exited with code ${exitCode}`)));
  });

  /** Sends `signal` and resolves with the exit code. */
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  };

  return { url, stop };
};
