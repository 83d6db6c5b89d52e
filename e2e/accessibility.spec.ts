import { test as base, expect, expectNoAxeViolations } from './support/fixtures';
import { loadScenes } from './support/scenes';
import { createSceneViewer, type SceneViewer } from './support/sceneViewer';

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

for (const scene of await loadScenes()) {
  test(`${scene.name} meets WCAG 2.2 AA`, async ({ viewer }) => {
    await viewer.showScene(scene);
    await test.step('light', () => expectNoAxeViolations(viewer.page));

    await viewer.changeDisplay({ colorScheme: 'dark' });
    await test.step('dark', () => expectNoAxeViolations(viewer.page, 'color'));

    expect(viewer.getPageErrors(), 'Uncaught page errors').toEqual([]);
  });
}
