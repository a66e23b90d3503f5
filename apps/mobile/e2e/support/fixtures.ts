import { signUpDevice } from '@alcove/api/test-device';
import { TEST_LOGIN_PHONES } from '@alcove/api/test-logins';
import { startTestServer, type TestServer } from '@alcove/api/testing';
import { test as base, expect } from '@playwright/test';
import type { OperatingSystem } from '../../src/platform/device-info';
import { openDevice, type Device } from './device';
import type { Account, User } from './flows';
import { createWindowPool, type WindowPool } from './window-pool';

interface SignUpOptions {
  /** By default, the next unused test login. */
  phoneE164?: string;
  operatingSystem?: OperatingSystem;
}

interface Fixtures {
  /** Uncaught errors, rejections and `console.error` calls in any page. Each one fails the test. */
  pageErrors: string[];
  /** The test's own relay, with an empty database. */
  server: TestServer;
  /** Opens a new installation, at the Welcome screen. */
  openDevice: (operatingSystem?: OperatingSystem) => Promise<Device>;
  /** Opens a new installation, signed up and at the Chats list. It skips the sign-up screens. */
  signUp: (displayName: string, options?: SignUpOptions) => Promise<User>;
  /** Registers a contact that runs no app, for a test in which nothing has to arrive. */
  createAccount: (displayName: string) => Promise<Account>;
  /** Advances the clocks of the relay and of every device. */
  advanceTime: (durationMs: number) => Promise<void>;
}

export const test = base.extend<Fixtures, { windowPool: WindowPool }>({
  windowPool: [
    async ({ browser }, provide) => {
      await provide(await createWindowPool(browser, String(process.env.PREVIEW_URL)));
    },
    { scope: 'worker' },
  ],

  context: ({ windowPool }, provide) => provide(windowPool.context),
  page: async ({ windowPool }, provide) => provide(await windowPool.acquireWindow()),

  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      context.on('weberror', (event) =>
        pageErrors.push(event.error().stack ?? event.error().message),
      );
      context.on('console', (message) => {
        // The browser's own reports of failed requests have no arguments.
        if (message.type() === 'error' && message.args().length > 0)
          pageErrors.push(message.text());
      });
      await provide(pageErrors);
      context.removeAllListeners('weberror').removeAllListeners('console');
      expect(pageErrors, 'errors in the app').toEqual([]);
    },
    { auto: true },
  ],

  async server({ windowPool }, provide) {
    const server = await startTestServer();
    await provide(server);
    await windowPool.resetWindows();
    await server.dispose();
  },

  async openDevice({ windowPool, server }, provide) {
    let deviceCount = 0;
    await provide(async (operatingSystem = 'android') => {
      deviceCount += 1;
      const name = `device-${deviceCount}`;
      const page = await windowPool.acquireWindow();
      return openDevice(page, { name, operatingSystem, serverUrl: server.url });
    });
  },

  async signUp({ openDevice }, provide) {
    const unusedPhones: string[] = [...TEST_LOGIN_PHONES];
    await provide(async (displayName, options = {}) => {
      const phoneE164 = options.phoneE164 ?? unusedPhones.shift();
      if (!phoneE164) throw new Error('every test login is in use: pass options.phoneE164');
      const user = { ...(await openDevice(options.operatingSystem)), displayName, phoneE164 };
      await user.runControl('signUp', phoneE164, displayName);
      return user;
    });
  },

  async createAccount({ server }, provide) {
    await provide(async (displayName) => {
      const { phone } = await signUpDevice(server);
      return { displayName, phoneE164: phone };
    });
  },

  async advanceTime({ context, server }, provide) {
    await provide(async (durationMs) => {
      await server.clock.advanceTime(durationMs);
      for (const page of context.pages()) {
        // An app that is not running reads the relay's time at its next launch.
        await page.evaluate((value) => window.deviceControls?.advanceTime(value), durationMs);
      }
    });
  },
});

export { expect };
