import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { build } from 'esbuild';
import { onTestFinished } from 'vitest';
import { runSql } from '../../../../dev/database';
import { SERVER_BUILD_OPTIONS } from '../../../../scripts/serverBundle';
import { createTestEnvironment, waitForDueJobs } from './testEnvironment';

type CleanupRegistrar = (cleanup: () => Promise<void>) => void;

/** The bundle is written inside the repository, from where it resolves its npm packages. */
const buildReleaseServer = async (registerCleanup: CleanupRegistrar): Promise<string> => {
  const outdir = path.join('.cache', `server-${randomUUID()}`);
  registerCleanup(() => rm(outdir, { recursive: true, force: true }));
  await build({ ...SERVER_BUILD_OPTIONS, outdir, outExtension: { '.js': '.mjs' } });
  return path.join(outdir, 'main.mjs');
};

/**
 * Runs the release bundle as a child process until the current test ends. If the process exits
 * before it listens, this rejects with its exit code and standard error. To share one process
 * between the tests of a file, pass `afterAll` as `registerCleanup`.
 */
export const startServerProcess = async (
  environment: Record<string, string | undefined>,
  registerCleanup: CleanupRegistrar = onTestFinished,
) => {
  const child = spawn(process.execPath, [await buildReleaseServer(registerCleanup)], {
    env: environment,
  });
  const errorOutput = text(child.stderr);
  const exited = once(child, 'exit');

  /** Sends `signal` and resolves with the exit code. */
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  };
  registerCleanup(() => stop('SIGKILL'));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Server is listening')) resolve(JSON.parse(line).url);
    });
    child.once('exit', async (exitCode) => {
      reject(new Error(`Server exited with code ${exitCode}: ${await errorOutput}`));
    });
  });

  return { url, stop };
};

/** Creates an environment for server processes, which is removed when the current test ends. */
export const createDeployment = async (environmentOverrides = {}) => {
  const { environment, removeEnvironment } = await createTestEnvironment(environmentOverrides);
  onTestFinished(removeEnvironment);
  const runDeploymentSql = (sql: string, values?: unknown[]) =>
    runSql(environment.DATABASE_URL, sql, values);

  return {
    environment,
    startProcess: () => startServerProcess(environment),
    runSql: runDeploymentSql,
    waitForJobs: () => waitForDueJobs(runDeploymentSql),
  };
};
