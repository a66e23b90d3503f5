import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the *.test.tsx files, which need React Native.
    include: ['{src,dev,integration,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { interval: 5, timeout: 20_000 } },
  },
});
