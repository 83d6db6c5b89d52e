// npm run screenshots [-- <part of a scene name>... --phone-width 320 --phone-height 1600
//   --text-scale 2 --locale es-ES]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seedSampleCommunity } from '../../dev/sample';
import { DESKTOP_VIEWPORT, getLaunchOptions, PHONE_VIEWPORT } from './browser';
import { writeContactSheet, type Screenshot } from './contactSheet';
import { startReleaseServer } from './releaseServer';
import { loadScenes, type Scene } from './scenes';
import { createSceneViewer, type SceneViewer } from './sceneViewer';

const OUTPUT_DIRECTORY = 'screenshots';

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    'phone-width': { type: 'string' },
    'phone-height': { type: 'string' },
    locale: { type: 'string', default: 'en-GB' },
    'text-scale': { type: 'string', default: '1' },
  },
});

const textScale = Number(options['text-scale']);
const viewports = {
  phone: {
    width: Number(options['phone-width'] ?? PHONE_VIEWPORT.width),
    height: Number(options['phone-height'] ?? PHONE_VIEWPORT.height),
  },
  desktop: DESKTOP_VIEWPORT,
};

// Steps find their controls by English labels.
const canRunSteps = options.locale.startsWith('en');
const scenes = (await loadScenes())
  .filter((scene) => canRunSteps || !scene.steps)
  .filter((scene) => filters.length === 0 || filters.some((filter) => scene.name.includes(filter)));
if (scenes.length === 0) throw new Error(`No scene name contains ${filters.join(' or ')}`);

const browser = await chromium.launch(getLaunchOptions());
const server = await startReleaseServer();

const reportFailure = (scene: Scene, error: unknown): void => {
  console.error(`Scene ${scene.name} failed:`, error);
  process.exitCode = 1;
};

const captureScene = async (viewer: SceneViewer, scene: Scene): Promise<void> => {
  const rows: Record<'light' | 'dark', Screenshot[]> = { light: [], dark: [] };
  for (const [device, viewport] of Object.entries(viewports)) {
    // A failed scene is still captured, to show where it stopped.
    await viewer
      .showScene(scene, { viewport, textScale })
      .catch((error) => reportFailure(scene, error));
    for (const colorScheme of ['light', 'dark'] as const) {
      const filePath = `${OUTPUT_DIRECTORY}/${scene.name}/${device}-${colorScheme}.png`;
      await viewer.changeDisplay({ viewport, colorScheme, textScale });
      await viewer.page.screenshot({ path: filePath, animations: 'disabled' });
      rows[colorScheme].push({ filePath, ...viewport });
    }
  }
  for (const error of viewer.getPageErrors()) reportFailure(scene, error);

  const contactSheetPath = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
  await writeContactSheet([rows.light, rows.dark], contactSheetPath);
  console.log(contactSheetPath);
};

try {
  await seedSampleCommunity({ serverUrl: server.url, databaseUrl: server.databaseUrl });
  const viewer = await createSceneViewer(browser, server.url, { locale: options.locale });
  for (const scene of scenes) {
    await captureScene(viewer, scene).catch((error) => reportFailure(scene, error));
  }
} finally {
  await browser.close();
  await server.stop();
}
