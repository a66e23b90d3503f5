import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
    // No module holds state, and loading the relay again for each file doubles the run time.
    isolate: false,
    // The app's tests run at the same time, and share PostgreSQL's 100 connections.
    maxWorkers: 2,
  },
});
