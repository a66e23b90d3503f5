import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const MAX_WORKER_COUNT = 4;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
    .find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

const envFilePath = join(__dirname, '../../.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

// Workers load this file again and inherit the value. Concurrent runs get separate directories.
process.env.E2E_RUN_ID ??= String(process.pid);

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream=fps=5',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
};

const V8_FLAGS = [
  // A window reuses the app's compiled code at its next page load.
  '--no-script-streaming',
  '--no-flush-bytecode',
  // A page lives for seconds, so the top compiler tiers cost more than they save.
  '--no-turbofan',
  '--no-wasm-tier-up',
  '--no-wasm-dynamic-tiering',
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/serve-preview.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 90_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...LAUNCH_OPTIONS,
      args: [...LAUNCH_OPTIONS.args, `--js-flags=${V8_FLAGS.join(' ')}`],
    },
  },
});
