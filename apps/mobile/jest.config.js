// Name prefixes of the packages that ship ES modules or TypeScript, which Jest cannot load as they are.
// Babel takes minutes to transform them on a fresh clone, and esbuild takes seconds.
const ESBUILD_PACKAGES = [
  '@exodus',
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify',
  'lucide-react-native',
  'nanoevents',
  'react-native-(gesture-handler|reanimated|screens|svg|worklets)',
].join('|');
// These need Babel, for Flow or for the worklets plugin.
const BABEL_PACKAGES = '@?react-native|@gorhom';
const ESBUILD_TRANSFORM = require.resolve('./jest.esbuild-transform.js');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // Vitest runs the *.test.ts files.
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './jest.setup.js',
  ],
  transform: {
    [`node_modules/(${ESBUILD_PACKAGES})/.+\\.(m?js|tsx?)$`]: ESBUILD_TRANSFORM,
    // The preset's Babel transform remains for the app's components.
    '^(?!.*node_modules).+\\.ts$': ESBUILD_TRANSFORM,
  },
  transformIgnorePatterns: [`node_modules/(?!${ESBUILD_PACKAGES}|${BABEL_PACKAGES})`],
  // React Native loads its modules lazily, so the first render also pays for transforming them.
  testTimeout: 120_000,
};
