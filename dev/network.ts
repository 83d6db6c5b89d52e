import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import type { ChildProcess } from 'node:child_process';

const POLL_INTERVAL_MS = 100;

/** The IPv4 address at which other devices on the local network reach this machine. */
export const getLanAddress = (): string | undefined =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

/** Binds and releases `port`, and returns it. Port 0 picks a free port; a used port rejects. */
export const probePort = async (port: number): Promise<number> => {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address for port ${port}, got ${address}`);
  }
  return address.port;
};

export const isRunning = (child: ChildProcess): boolean =>
  child.exitCode === null && child.signalCode === null;

const isResponding = (url: string): Promise<boolean> =>
  fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );

/** Polls `url` until it answers with a success status or `child`, which serves it, exits. */
export const waitForStartup = async (child: ChildProcess, url: string): Promise<void> => {
  while (isRunning(child) && !(await isResponding(url))) {
    await delay(POLL_INTERVAL_MS);
  }
};
