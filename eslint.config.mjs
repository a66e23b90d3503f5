import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/{e2e,integration}/**'];
const UI_PATHS = [
  'App.tsx',
  'register-app.tsx',
  'components',
  'navigation',
  'screens',
  'store',
  'theme',
];

/** Highest first. A layer imports only the layers below it. */
const LAYERS = [
  UI_PATHS,
  ['application'],
  ['features'],
  ['delivery'],
  ['sessions'],
  ['devices'],
  ['keys', 'api', 'database'],
  ['scheduling', 'diagnostics'],
  ['platform'],
];

const GLOBALS_MISSING_FROM_HERMES = [
  'Buffer',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
];

function resolveAppPaths(paths) {
  return paths.map((path) => `${APP}/${path}`);
}

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: resolveAppPaths(layer),
    from: resolveAppPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'A layer imports only the layers below it.',
  })),
  {
    target: resolveAppPaths(LAYERS.flat()),
    from: `${APP}/native`,
    message: 'Only entry points, dev/ and tests import native/. Use PlatformAdapters.',
  },
  {
    target: [APP, 'apps/mobile/index.js', 'apps/api/src', 'packages/crypto/src'],
    from: ['apps/mobile/dev', 'apps/api/dev', 'packages/crypto/dev'],
    message: 'Shipped code does not import dev/.',
  },
];

const nodeImports = { group: ['node:*'], message: 'This code runs on Hermes.' };
const reactNativeImports = {
  regex: '^react$|react-native',
  message: 'Only the UI directories and native/ import React Native.',
};
const sqlImports = {
  group: ['drizzle-orm*'],
  message: 'A screen calls a service and holds no SQL.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.data', '**/test-results', 'apps/mobile/{android,ios,vendor}']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: [`${APP}/**/*.{ts,tsx}`, 'apps/mobile/dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.js'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`, 'packages/*/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', ...GLOBALS_MISSING_FROM_HERMES],
      'no-restricted-imports': [
        'error',
        { patterns: [nodeImports, { ...reactNativeImports, allowTypeImports: true }] },
      ],
    },
  },
  {
    files: [`${APP}/*.tsx`, `${APP}/{${UI_PATHS.join()},native}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [nodeImports, sqlImports] }] },
  },
);
