import { expectNoAxeViolations, test } from './support/fixtures';
import { loadScenes, prepareScene, showScene } from './support/scenes';

test.use({ hasSampleCommunity: true });

for (const scene of await loadScenes()) {
  test(`${scene.name} meets WCAG 2.2 AA in light and dark`, async ({ createPage, server }) => {
    const { token, scenePath } = await prepareScene(server.url, scene);
    const page = await createPage(token, { colorScheme: 'light', reducedMotion: 'reduce' });

    const { waitUntilIdle } = await showScene(page, scene, scenePath);
    await test.step('light', () => expectNoAxeViolations(page));

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilIdle();
    await test.step('dark', () => expectNoAxeViolations(page));
  });
}
