import { test as base, DESKTOP_VIEWPORT, expect, expectNoAxeViolations } from './support/fixtures';
import { expectNoClippedText, expectNoSmallTargets } from './support/layout';
import { loadScenes } from './support/scenes';
import { createSceneViewer, type DisplaySettings, type SceneViewer } from './support/sceneViewer';

const test = base.extend<object, { viewer: SceneViewer }>({
  viewer: [
    async ({ browser, server }, use) => {
      const viewer = await createSceneViewer(browser, server.url);
      await use(viewer);
      await viewer.close();
    },
    { scope: 'worker' },
  ],
});

test.use({ hasSampleCommunity: true });

const REFLOW_DISPLAYS: Record<string, DisplaySettings> = {
  '320 wide': { viewport: { width: 320, height: 640 } },
  'phone at 200% text': { textScale: 2 },
  'desktop at 200% text': { viewport: DESKTOP_VIEWPORT, textScale: 2 },
};

for (const scene of await loadScenes()) {
  test(`${scene.name} meets WCAG 2.2 AA and clips no text`, async ({ viewer }) => {
    const { page } = viewer;
    await viewer.showScene(scene);
    await expect(page).toHaveTitle(/\S · Hourkin$/);
    await expectNoSmallTargets(page);
    await test.step('light', () => expectNoAxeViolations(page));

    await viewer.changeDisplay({ colorScheme: 'dark' });
    await test.step('dark', () => expectNoAxeViolations(page, 'color'));

    for (const [name, display] of Object.entries(REFLOW_DISPLAYS)) {
      await viewer.changeDisplay({ ...display, colorScheme: 'dark' });
      await test.step(name, () => expectNoClippedText(page));
    }

    expect(viewer.getPageErrors(), 'Uncaught page errors').toEqual([]);
  });
}
