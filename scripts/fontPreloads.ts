import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFiles } from './files';

/** The first screen waits for these fonts, which the app requests only after its scripts have run. */
const BLOCKING_FONT_PREFIX = 'Sora_';

/** Makes index.html in `outputDirectory` download the text fonts in parallel with the scripts. */
export const addFontPreloads = async (outputDirectory: string): Promise<void> => {
  const linkTags = (await findFiles(outputDirectory, ['.ttf']))
    .filter((fontPath) => path.basename(fontPath).startsWith(BLOCKING_FONT_PREFIX))
    .map((fontPath) => path.relative(outputDirectory, fontPath).replaceAll(path.sep, '/'))
    .map((urlPath) => `<link rel="preload" href="/${urlPath}" as="font" crossorigin>`);

  const pagePath = path.join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${linkTags.join('')}</head>`));
};
