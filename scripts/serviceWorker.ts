import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const REGISTRATION_TAG = '<script src="/register.js" defer></script>';
const MAX_PRECACHED_FILE_BYTES = 5 * 1024 * 1024;

const bundleScript = (name: string, outputDirectory: string, define?: Record<string, string>) =>
  build({
    entryPoints: [`lib/serviceWorker/${name}.ts`],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    define,
  });

/** Adds a service worker that precaches the web export in `outputDirectory`. */
export const addServiceWorker = async (outputDirectory: string): Promise<void> => {
  const pagePath = path.join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</body>', `${REGISTRATION_TAG}</body>`));
  await bundleScript('register', outputDirectory);

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{css,html,ico,js,png,ttf,webmanifest}'],
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['**/sentry-*.js'],
    // Hashed files are copied from the HTTP cache instead of being downloaded again.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await bundleScript('worker', outputDirectory, {
    PRECACHE_MANIFEST: JSON.stringify(manifestEntries),
  });
};
