import type { BuildOptions } from 'esbuild';
import backendPackage from '../backend/package.json';

/** Workspace packages are TypeScript source and are bundled; npm packages load at run time. */
const externalPackages = Object.keys(backendPackage.dependencies).filter(
  (name) => !name.startsWith('@hourkin/'),
);

export const SERVER_BUILD_OPTIONS = {
  entryPoints: ['backend/src/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: externalPackages,
} satisfies BuildOptions;
