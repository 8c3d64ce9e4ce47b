import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'test/{app,dev,releases}/**/*.test.ts'],
    // Files in one worker share loaded modules, so the server is imported once per worker.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
