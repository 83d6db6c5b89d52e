import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Turns off Expo's account lookups, telemetry and DevTools download, so it needs no internet. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const WEB_RELEASE_ENVIRONMENT = {
  // The release server serves the web app and the API from one origin.
  EXPO_PUBLIC_API_URL: '',
};

export const spawnExpo = (args: string[], environment: NodeJS.ProcessEnv = {}): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });

const runExport = async (args: string[], environment?: NodeJS.ProcessEnv): Promise<void> => {
  const expo = spawnExpo(['export', ...args], environment);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with ${expo.exitCode ?? expo.signalCode}`);
  }
};

export const exportWebApp = (outputDirectory: string, args: string[] = []): Promise<void> =>
  runExport(['--platform=web', '--output-dir', outputDirectory, ...args], WEB_RELEASE_ENVIRONMENT);

export const exportNativeApps = (outputDirectory: string, args: string[]): Promise<void> =>
  runExport(['--platform=ios', '--platform=android', '--output-dir', outputDirectory, ...args]);
