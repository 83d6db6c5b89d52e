import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createTestCommunity, signUpUser, type UserClient } from '../../dev/apiClient';
import { seedSampleCommunity } from '../../dev/sample';
import { createAppContext } from './browser';
import { startReleaseServer, type ReleaseServer } from './releaseServer';

export { expect };
export { expectNoAxeViolations } from './axe';
export { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './browser';

interface WorkerFixtures {
  /** The worker's release server. Tests share its database, so each creates its own users. */
  server: ReleaseServer;
  /** Set with `test.use` at the top of a spec that reads the sample community. */
  hasSampleCommunity: boolean;
}

interface TestFixtures {
  signUp: (details?: Parameters<typeof signUpUser>[1]) => Promise<UserClient>;
  /** A new community with `admin`, `walter` and `priya`, and no other data. */
  testCommunity: Awaited<ReturnType<typeof createTestCommunity>>;
  /** Creates a blank page in a new context. An uncaught error in it fails the test. */
  createPage: (token?: string, options?: BrowserContextOptions) => Promise<Page>;
  openAs: (user: { token: string }, path: string, options?: BrowserContextOptions) => Promise<Page>;
  openSignedOut: (path: string, options?: BrowserContextOptions) => Promise<Page>;
}

const openPath = async (page: Page, path: string): Promise<Page> => {
  await page.goto(path);
  return page;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasSampleCommunity: [false, { scope: 'worker', option: true }],

  server: [
    async ({ hasSampleCommunity }, use) => {
      const server = await startReleaseServer();
      try {
        if (hasSampleCommunity) {
          await seedSampleCommunity({ serverUrl: server.url, databaseUrl: server.databaseUrl });
        }
        await use(server);
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  testCommunity: async ({ server }, use) => use(await createTestCommunity(server.url)),

  signUp: ({ server }, use) => use((details) => signUpUser(server.url, details)),

  createPage: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (token, options) => {
      // Under load, a sliding sheet can pass Playwright's stability check and move during the click.
      const context = await createAppContext(
        browser,
        { serverUrl: server.url, token },
        { reducedMotion: 'reduce', ...options },
      );
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'Uncaught page errors').toEqual([]);
  },

  openAs: ({ createPage }, use) =>
    use(async (user, path, options) => openPath(await createPage(user.token, options), path)),

  openSignedOut: ({ createPage }, use) =>
    use(async (path, options) => openPath(await createPage(undefined, options), path)),
});
