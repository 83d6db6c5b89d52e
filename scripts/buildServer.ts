import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { SERVER_BUILD_OPTIONS } from './serverBundle';

await build({ ...SERVER_BUILD_OPTIONS, logLevel: 'info' });

// The root package is CommonJS, so the output declares its own module type.
await writeFile(
  path.join(SERVER_BUILD_OPTIONS.outdir, 'package.json'),
  JSON.stringify({ type: 'module' }),
);
