import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker holds up to 8 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 6;

export default defineConfig({
  test: {
    // Jest runs the *.test.tsx files, which need React Native.
    include: ['{src,dev,integration,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { interval: 5, timeout: 20_000 } },
    // The files of a worker share the loaded app and relay, and the harness's phone snapshots.
    isolate: false,
    // By default one core stays unused, which is half of a machine with two.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  },
});
