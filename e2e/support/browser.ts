import { existsSync } from 'node:fs';
import path from 'node:path';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  LaunchOptions,
} from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
export const TOKEN_STORAGE_KEY = 'hourkin.token';

const ACTION_TIMEOUT_MS = 20_000;
/** The headless shell comes first: without browser windows, it opens a context twice as fast. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
};

export const getLaunchOptions = (): LaunchOptions => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
});

interface Session {
  serverUrl: string;
  /** The session token; without it the context is signed out. */
  token?: string;
}

/** Creates an isolated context: phone size, en-GB and Europe/London unless `options` differ. */
export const createAppContext = async (
  browser: Browser,
  { serverUrl, token }: Session,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> => {
  const localStorage = token ? [{ name: TOKEN_STORAGE_KEY, value: token }] : [];
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Requests that pass through a service worker bypass page.route().
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context;
};
