// Name prefixes of the packages that ship Flow or ES modules, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  'lucide-react-native',
  'nanoevents',
];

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
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // React Native loads its modules lazily, so the first render also pays for transforming them.
  testTimeout: 120_000,
};
