import { defaultExclude, defineConfig } from 'vitest/config';

// Each of these takes about half a minute or more.
const SLOW_TESTS = [
  'server/test/everyRoute/badInput.test.ts',
  'server/test/faults/{crashes,twoProcesses}.test.ts',
  'test/app/faults.test.ts',
  'test/dev/samples.test.ts',
];

export default defineConfig({
  test: {
    // Files in one worker share loaded modules, so the server is imported once per worker.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['{core,server}/test/**/*.test.ts', 'test/{app,dev,releases}/**/*.test.ts'],
          exclude: [...defaultExclude, ...SLOW_TESTS],
        },
      },
      { extends: true, test: { name: 'slow', include: SLOW_TESTS } },
    ],
  },
});
