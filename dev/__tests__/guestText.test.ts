import { build } from 'esbuild';
import { expect, it } from 'vitest';
import { english } from '../../constants/locales/en';
import { guestEnglish } from '../../constants/locales/en/guest';
import { findFiles } from '../../scripts/files';

/** The project's code that the route files import without components/accountScreens. */
const bundleGuestCode = async () => {
  const routePaths = await findFiles('app', ['.tsx']);
  const contents = routePaths.map((routePath) => `import './${routePath}';`).join('\n');
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    packages: 'external',
    external: ['@/components/accountScreens'],
    loader: { '.png': 'empty', '.ttf': 'empty' },
    treeShaking: false,
    write: false,
  });
  return outputFiles[0].text;
};

it('loads every text section that a screen without a session uses', async () => {
  const code = await bundleGuestCode();
  const usedSections = Object.keys(english).filter((name) =>
    new RegExp(`["\`]${name}\\.`).test(code),
  );

  expect(usedSections).toContain('auth');
  expect(Object.keys(guestEnglish)).toEqual(expect.arrayContaining(usedSections));
});
