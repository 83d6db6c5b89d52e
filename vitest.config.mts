import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{backend/src,domain,dev,scripts}/**/__tests__/**/*.test.ts'],
    // More workers can exceed PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    // Each file has its own server and database; importing the modules once halves the CPU time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
