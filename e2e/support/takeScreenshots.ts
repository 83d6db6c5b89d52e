// npm run screenshots [-- <part of a scene name>... --phone-width 320 --phone-height 1600]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seedSampleCommunity } from '../../dev/sample';
import { createAppContext, DESKTOP_VIEWPORT, getLaunchOptions, PHONE_VIEWPORT } from './browser';
import { writeContactSheet, type Screenshot } from './contactSheet';
import { startReleaseServer } from './releaseServer';
import { loadScenes, prepareScene, showScene, type Scene } from './scenes';

const OUTPUT_DIRECTORY = 'screenshots';

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: { 'phone-width': { type: 'string' }, 'phone-height': { type: 'string' } },
});

const viewports = {
  phone: {
    width: Number(options['phone-width'] ?? PHONE_VIEWPORT.width),
    height: Number(options['phone-height'] ?? PHONE_VIEWPORT.height),
  },
  desktop: DESKTOP_VIEWPORT,
};

const scenes = (await loadScenes()).filter(
  (scene) => filters.length === 0 || filters.some((filter) => scene.name.includes(filter)),
);
if (scenes.length === 0) throw new Error(`No scene name contains ${filters.join(' or ')}`);

const browser = await chromium.launch(getLaunchOptions());
const server = await startReleaseServer();

const reportFailure = (scene: Scene, error: unknown): void => {
  console.error(`Scene ${scene.name} failed:`, error);
  process.exitCode = 1;
};

const captureScene = async (scene: Scene): Promise<void> => {
  const { token, scenePath } = await prepareScene(server.url, scene);

  const captureVariant = async (
    device: keyof typeof viewports,
    colorScheme: 'light' | 'dark',
  ): Promise<Screenshot> => {
    const viewport = viewports[device];
    const filePath = `${OUTPUT_DIRECTORY}/${scene.name}/${device}-${colorScheme}.png`;
    const context = await createAppContext(
      browser,
      { serverUrl: server.url, token },
      { viewport, colorScheme, reducedMotion: 'reduce' },
    );
    const page = await context.newPage();
    page.on('pageerror', (error) => reportFailure(scene, error));
    // A failed scene is still captured, to show where it stopped.
    await showScene(page, scene, scenePath).catch((error) => reportFailure(scene, error));
    await page.screenshot({ path: filePath, animations: 'disabled' });
    await context.close();
    return { filePath, ...viewport };
  };

  const captureRow = (colorScheme: 'light' | 'dark') =>
    Promise.all([captureVariant('phone', colorScheme), captureVariant('desktop', colorScheme)]);

  const contactSheetPath = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
  await writeContactSheet([await captureRow('light'), await captureRow('dark')], contactSheetPath);
  console.log(contactSheetPath);
};

try {
  await seedSampleCommunity({ serverUrl: server.url, databaseUrl: server.databaseUrl });
  for (const scene of scenes) {
    await captureScene(scene).catch((error) => reportFailure(scene, error));
  }
} finally {
  await browser.close();
  await server.stop();
}
