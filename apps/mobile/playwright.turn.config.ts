import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

// These tests need coturn, which `npm test` does not.
export default defineConfig(baseConfig, { testMatch: '*.turn.ts' });
