import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The modules hold no state, so test files can share them.
    isolate: false,
    // The property tests share the processor with the other workspaces' tests.
    testTimeout: 60_000,
  },
});
