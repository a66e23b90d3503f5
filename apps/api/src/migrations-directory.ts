import { fileURLToPath } from 'node:url';

// This module and the bundle in dist/ are at the same depth, so one relative path serves both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../../infra/migrations', import.meta.url),
);
