import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { exportWebApp } from './expoCli';
import { findFiles } from './files';
import { addFontPreloads } from './fontPreloads';
import { addServiceWorker } from './serviceWorker';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_EXTENSIONS = ['.css', '.html', '.ico', '.js', '.json', '.svg', '.ttf'];

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

const writeCompressedCopies = async (filePath: string): Promise<void> => {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressBrotli(content));
  await writeFile(`${filePath}.gz`, await compressGzip(content, { level: 9 }));
};

await exportWebApp(OUTPUT_DIRECTORY);
await addFontPreloads(OUTPUT_DIRECTORY);
await addServiceWorker(OUTPUT_DIRECTORY);

const compressibleFiles = await findFiles(OUTPUT_DIRECTORY, COMPRESSIBLE_EXTENSIONS);
await Promise.all(compressibleFiles.map(writeCompressedCopies));
