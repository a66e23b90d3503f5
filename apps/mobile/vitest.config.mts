import { availableParallelism } from 'node:os';
import { partition } from 'es-toolkit/array';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

// A worker holds up to 8 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 6;

/** Leaves the short unit tests for last, so that the workers finish together. */
class IntegrationFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const sortedFiles = await super.sort(files);
    return partition(sortedFiles, ({ moduleId }) => moduleId.includes('/integration/')).flat();
  }
}

export default defineConfig({
  test: {
    // Jest runs the *.test.tsx files, which need React Native.
    include: ['{src,dev,integration,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { interval: 5, timeout: 20_000 } },
    // The files of a worker share the loaded app and relay, and the harness's phone snapshots.
    isolate: false,
    sequence: { sequencer: IntegrationFirstSequencer },
    // By default one core stays unused, which is half of a machine with two.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  },
});
