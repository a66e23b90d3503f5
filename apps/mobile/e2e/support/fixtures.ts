import { TEST_LOGIN_PHONES } from '@alcove/api/test-logins';
import { startTestServer, type TestServer } from '@alcove/api/testing';
import { test as base, expect } from '@playwright/test';
import type { OperatingSystem } from '../../src/platform/device-info';
import { openDevice, type Device } from './device';
import { completeSignUp, type User } from './flows';

interface SignUpOptions {
  /** By default, the next unused test login. */
  phoneE164?: string;
  operatingSystem?: OperatingSystem;
}

interface Fixtures {
  /** The test's own relay, with an empty database. */
  server: TestServer;
  /** Opens a new installation, at the Welcome screen. */
  openDevice: (operatingSystem?: OperatingSystem) => Promise<Device>;
  /** Signs up on a new device through the screens, and stops at the Chats list. */
  signUp: (displayName: string, options?: SignUpOptions) => Promise<User>;
  /** Advances the clocks of the relay and of every device. */
  advanceTime: (durationMs: number) => Promise<void>;
}

// The devices of a test share one browser context, so that stand-in radios reach each other.
export const test = base.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,

  async context({ context }, provide) {
    const pageErrors: string[] = [];
    context.on('weberror', (event) =>
      pageErrors.push(event.error().stack ?? event.error().message),
    );
    await provide(context);
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  async server({ context }, provide) {
    const server = await startTestServer();
    await provide(server);
    await context.close();
    await server.dispose();
  },

  async openDevice({ context, server }, provide) {
    let deviceCount = 0;
    await provide((operatingSystem = 'android') => {
      deviceCount += 1;
      const name = `device-${deviceCount}`;
      return openDevice(context, { name, operatingSystem, serverUrl: server.url });
    });
  },

  async signUp({ openDevice, server }, provide) {
    const unusedPhones: string[] = [...TEST_LOGIN_PHONES];
    await provide(async (displayName, options = {}) => {
      const phoneE164 = options.phoneE164 ?? unusedPhones.shift();
      if (!phoneE164) throw new Error('every test login is in use: pass options.phoneE164');
      const user = { ...(await openDevice(options.operatingSystem)), displayName, phoneE164 };
      await completeSignUp(user, server);
      return user;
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
