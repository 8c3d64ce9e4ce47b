import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILES = /\/(badInput|crashes|faults|samples)\.test\.ts$/;

/** With a cold cache Vitest orders files by size, and a slow file that starts last idles a core. */
class SlowFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const sortedFiles = await super.sort(files);
    return [
      ...sortedFiles.filter(({ moduleId }) => SLOW_FILES.test(moduleId)),
      ...sortedFiles.filter(({ moduleId }) => !SLOW_FILES.test(moduleId)),
    ];
  }
}

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'test/{app,dev,releases}/**/*.test.ts'],
    // Files in one worker share loaded modules, so the server is imported once per worker.
    isolate: false,
    maxWorkers: 2,
    sequence: { sequencer: SlowFirstSequencer },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
