import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { createTestCommunity } from '../dev/apiClient';
import { submitSignIn } from './support/accountForms';
import { createAppContext } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectScreen, getButton } from './support/locators';
import { startReleaseServer } from './support/releaseServer';

const TAB_NAMES = ['Feed', 'Requests', 'Offers', 'Events', 'Profile'];
const MAX_GUEST_SCRIPT_BYTES = 400_000;
const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

const openTab = (page, name) => page.getByRole('navigation').getByText(name).click();

const waitForServiceWorker = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const listPrecachedUrls = (page) =>
  page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map((request) => request.url);
  });

/** Gives every script in `webDirectory` a new name, as a release does that changes them all. */
const renameScripts = async (webDirectory) => {
  const addSuffix = (text) => text.replaceAll(/(-[0-9a-f]{32})\.js/g, '$1.next.js');
  for (const relativePath of await readdir(webDirectory, { recursive: true })) {
    if (!/\.(html|js)$/.test(relativePath)) continue;
    const filePath = path.join(webDirectory, relativePath);
    await writeFile(filePath, addSuffix(await readFile(filePath, 'utf8')));
    await rename(filePath, addSuffix(filePath));
  }
};

test('Sign in loads at most 400 kB of script', async ({ createPage }) => {
  const page = await createPage();
  const byteCounts = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js'))
      byteCounts.push(Number(response.headers()['content-length']));
  });

  await page.goto('/sign-in');
  await expect(getButton(page, 'Sign in')).toBeVisible();

  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(MAX_GUEST_SCRIPT_BYTES);
});

test('every tab opens and reloads offline, also one that was never visited', async ({
  openAs,
  testCommunity: { walter, params },
}) => {
  await walter.call(requestRoutes.createRequest, {
    params,
    body: { title: 'Walk the dog', description: 'Twice', category: 'pets', est_minutes: 60 },
  });
  const page = await openAs(walter, '/requests', WITH_SERVICE_WORKER);
  await page.waitForFunction(() => localStorage['hourkin.cache.v1']?.includes('Walk the dog'));
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page).toHaveTitle(new RegExp(`^${name}`));
    await page.reload();
    await expect(page).toHaveTitle(new RegExp(`^${name}`));
  }
  await openTab(page, 'Requests');
  await expect(page.getByText('Walk the dog')).toBeVisible();
});

test('a sign-in page that stays open across a release moves to the new one', async ({
  browser,
}) => {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-web-'));
  await cp('dist/web', webDirectory, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await startReleaseServer({ WEB_DIR: webDirectory });
  try {
    const { walter } = await createTestCommunity(server.url);
    const context = await createAppContext(browser, { serverUrl: server.url }, WITH_SERVICE_WORKER);
    const page = await context.newPage();
    await page.goto('/sign-in');
    await waitForServiceWorker(page);

    await renameScripts(webDirectory);
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await expect
      .poll(async () => (await listPrecachedUrls(page)).filter((url) => /\w{32}\.js/.test(url)))
      .toEqual([]);
    // The HTTP cache would otherwise still supply the old release's scripts.
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await submitSignIn(page, walter);

    await expectScreen(page, 'Your communities');
    await expect(page.locator('script[src*="entry-"]')).toHaveAttribute('src', /\.next\.js$/);
    await context.close();
  } finally {
    await server.stop();
    await rm(webDirectory, { recursive: true });
  }
});

test('a deep link opens after the first download of its script fails', async ({
  createPage,
  testCommunity,
}) => {
  const page = await createPage(testCommunity.walter.token);
  await page.route('**/accountScreens-*.js', (route) => route.abort(), { times: 1 });

  await page.goto('/profile/ledger', { waitUntil: 'commit' });

  await expectScreen(page, 'Ledger');
});

test('the app loads nothing from another host, and no Sentry without a DSN', async ({
  createPage,
  server,
  testCommunity: { walter },
}) => {
  const page = await createPage(walter.token);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');
  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page).toHaveTitle(new RegExp(`^${name}`));
  }

  expect(requestedUrls.filter((url) => !url.startsWith(server.url) || /sentry/.test(url))).toEqual(
    [],
  );
});
