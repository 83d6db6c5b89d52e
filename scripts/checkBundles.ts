// Builds every release bundle and fails if one contains a module from dev/.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import * as v from 'valibot';
import { exportNativeApps, exportWebApp } from './expoCli';
import { findFiles } from './files';
import { SERVER_BUILD_OPTIONS } from './serverBundle';

// Outside dist/web, so that the source maps are never served.
const NATIVE_DIRECTORY = '.cache/bundles/native';
const WEB_DIRECTORY = '.cache/bundles/web';

const DEV_MODULE_PATH = /^\/?(node_modules\/@hourkin\/)?dev\//;

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

const readSourcePaths = async (sourceMapPath: string): Promise<string[]> =>
  v.parse(sourceMapSchema, JSON.parse(await readFile(sourceMapPath, 'utf8'))).sources;

const listAppModules = async (exportDirectory: string, platform: string): Promise<string[]> => {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapPaths = await findFiles(bundleDirectory, ['.map']);
  return (await Promise.all(sourceMapPaths.map(readSourcePaths))).flat();
};

const listServerModules = async (): Promise<string[]> => {
  const { metafile } = await build({ ...SERVER_BUILD_OPTIONS, metafile: true, write: false });
  return Object.keys(metafile.inputs);
};

/** `expectedModule` proves that `modulePaths` are relative to the repository root. */
const checkBundle = (bundleName: string, modulePaths: string[], expectedModule: string): void => {
  if (!modulePaths.includes(expectedModule)) {
    throw new Error(`The ${bundleName} bundle does not list ${expectedModule}`);
  }
  const devModules = modulePaths.filter((modulePath) => DEV_MODULE_PATH.test(modulePath));
  if (devModules.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${devModules.join(', ')}`);
  }
  console.log(`${bundleName}: ${modulePaths.length} modules, none from dev/`);
};

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];

await exportNativeApps(NATIVE_DIRECTORY, [...bytecodeArgs, '--source-maps']);
await exportWebApp(WEB_DIRECTORY, ['--source-maps']);

checkBundle('iOS', await listAppModules(NATIVE_DIRECTORY, 'ios'), '/app/_layout.tsx');
checkBundle('Android', await listAppModules(NATIVE_DIRECTORY, 'android'), '/app/_layout.tsx');
checkBundle('web', await listAppModules(WEB_DIRECTORY, 'web'), '/app/_layout.tsx');
checkBundle('server', await listServerModules(), 'backend/src/main.ts');
