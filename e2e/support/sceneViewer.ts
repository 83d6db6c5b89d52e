import type { Browser, BrowserContextOptions, ViewportSize } from '@playwright/test';
import { createAppContext, PHONE_VIEWPORT, TOKEN_STORAGE_KEY } from './browser';
import { trackPageActivity } from './pageActivity';
import { prepareScene, type Scene } from './scenes';

export interface DisplaySettings {
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  /** The browser's font size setting, as a multiple of its default. */
  textScale?: number;
}

export type SceneViewer = Awaited<ReturnType<typeof createSceneViewer>>;

const DEFAULT_FONT_SIZE = 16;
/** A document of the app's origin that does not run the app. */
const INERT_PATH = '/api/v1/health';
/** Matches ErrorScreen and ErrorState, in any language. */
const ERROR_STATE_SELECTOR = 'h1 + [role="alert"], [role="alert"]:has(h2)';

/** Shows scenes one after another in one page, so that the browser compiles the app only once. */
export const createSceneViewer = async (
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) => {
  const context = await createAppContext(
    browser,
    { serverUrl },
    { reducedMotion: 'reduce', ...options },
  );
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const waitUntilIdle = trackPageActivity(page);
  let pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const applyDisplay = ({
    viewport = PHONE_VIEWPORT,
    colorScheme = 'light',
    textScale = 1,
  }: DisplaySettings) =>
    Promise.all([
      page.setViewportSize(viewport),
      page.emulateMedia({ colorScheme }),
      devtools.send('Page.setFontSizes', {
        fontSizes: { standard: Math.round(DEFAULT_FONT_SIZE * textScale) },
      }),
    ]);

  const resetSession = async (token?: string) => {
    await page.goto(INERT_PATH);
    await page.unrouteAll();
    await devtools.send('Storage.clearDataForOrigin', {
      origin: serverUrl,
      storageTypes: 'indexeddb',
    });
    await page.evaluate(
      ({ key, value }) => {
        localStorage.clear();
        if (value) localStorage.setItem(key, value);
      },
      { key: TOKEN_STORAGE_KEY, value: token },
    );
  };

  const waitForScreen = async () => {
    // React delays a lazily loaded route, and the page is idle in the meantime.
    await page.locator('h1:visible').waitFor();
    await waitUntilIdle();
    // An error boundary catches the error, so it raises no `pageerror` event.
    const [errorText] = await page.locator(ERROR_STATE_SELECTOR).allTextContents();
    if (errorText) throw new Error(`${page.url()} shows an error state: ${errorText}`);
  };

  return {
    page,

    /** Opens `scene` with empty storage, runs its steps and waits until the page is idle. */
    showScene: async (scene: Scene, display: DisplaySettings = {}) => {
      const { token, scenePath } = await prepareScene(serverUrl, scene);
      await resetSession(token);
      pageErrors = [];
      await applyDisplay(display);
      await page.goto(scenePath);
      await waitForScreen();
      if (!scene.steps) return;
      await scene.steps(page);
      // Removes the hover tint from whatever is under the last click.
      await page.mouse.move(0, 0);
      await waitForScreen();
    },

    /** Omitted settings return to a light phone screen with text at 100%. */
    changeDisplay: async (display: DisplaySettings) => {
      await applyDisplay(display);
      await waitUntilIdle();
    },

    /** The uncaught errors of the current scene. */
    getPageErrors: () => pageErrors,

    close: () => context.close(),
  };
};
