import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The modules hold no state, so test files can share noble's tables and compiled code.
    isolate: false,
    // A property test runs hundreds of public-key operations.
    testTimeout: 60_000,
  },
});
