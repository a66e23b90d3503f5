import { startTestServer, type TestServer } from '@alcove/api/testing';
import { DAY_MS } from '@alcove/protocol';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { addMutualContacts } from './chat';
import { getTestPhoneNumber } from './phone-numbers';
import { createPhoneSnapshots } from './phone-snapshots';
import { TestClient, type TestClientOptions } from './test-client';

export type { TestClient };
export { waitUntil } from './wait-until';

export interface Harness {
  getServer: () => TestServer;
  /** A phone with the app installed and not yet launched. */
  installTestClient: (options?: Partial<TestClientOptions>) => TestClient;
  /** A signed-in phone, for a test without messages. It skips the slow wait for prekeys. */
  createRegisteredClient: (options?: Partial<TestClientOptions>) => Promise<TestClient>;
  /** Like `createTestClient`, for a test that needs the sign-up in the phone's traffic and log. */
  signUpTestClient: (options?: Partial<TestClientOptions>) => Promise<TestClient>;
  /** A signed-up, connected phone. Pass another client's `phoneE164` for a second device. */
  createTestClient: (options?: Partial<TestClientOptions>) => Promise<TestClient>;
  /** Two signed-up phones that have each other as a contact, and no session yet. */
  createContactPair: (options?: Partial<TestClientOptions>) => Promise<[TestClient, TestClient]>;
  listTestClients: () => readonly TestClient[];
  /** Advances the clocks of the server and of every client. */
  advanceTime: (durationMs: number) => Promise<void>;
}

/**
 * Call once at the top of a test file, which then has its own server and database. A client is
 * disposed after its test, or after the file if `beforeAll` created it.
 */
export function setUpHarness(serverOptions?: Parameters<typeof startTestServer>[0]): Harness {
  const clients: TestClient[] = [];
  const snapshots = createPhoneSnapshots();
  let server: TestServer | undefined;
  let phoneNumberCount = 0;

  function getServer(): TestServer {
    if (!server) throw new Error('the test server starts in beforeAll');
    return server;
  }

  async function disposeClients(startIndex: number): Promise<void> {
    await Promise.all(clients.splice(startIndex).map((client) => client.dispose()));
  }

  function installTestClient(options: Partial<TestClientOptions> = {}): TestClient {
    const phoneE164 = options.phoneE164 ?? getTestPhoneNumber(phoneNumberCount++);
    const client = new TestClient(getServer(), { ...options, phoneE164 });
    clients.push(client);
    return client;
  }

  async function createRegisteredClient(options?: Partial<TestClientOptions>): Promise<TestClient> {
    const client = installTestClient(options);
    await client.launchApp();
    await client.submitCode();
    return client;
  }

  async function signUpTestClient(options?: Partial<TestClientOptions>): Promise<TestClient> {
    const client = installTestClient(options);
    await client.launchApp();
    await client.signUp();
    return client;
  }

  async function createTestClient(options: Partial<TestClientOptions> = {}): Promise<TestClient> {
    // A snapshot dates from real time, so its keys would be old to a relay that is far ahead.
    const canRestore = options.phoneE164 === undefined && getServer().clock.offsetMs < DAY_MS;
    if (!canRestore) return signUpTestClient(options);

    const client = installTestClient(options);
    await snapshots.restoreSnapshot(client, getServer());
    await client.launchApp();
    const { displayName } = options;
    if (displayName !== undefined) await client.services.profile.saveProfile({ displayName });
    await client.waitUntilConnected();
    await client.waitUntilIdle();
    return client;
  }

  beforeAll(async () => {
    server = await startTestServer(serverOptions);
  });
  beforeEach(() => {
    const sharedClientCount = clients.length;
    return () => disposeClients(sharedClientCount);
  });
  afterAll(async () => {
    await disposeClients(0);
    await Promise.all([server?.dispose(), snapshots.dispose()]);
  });

  return {
    getServer,
    installTestClient,
    createRegisteredClient,
    signUpTestClient,
    createTestClient,
    listTestClients: () => clients,

    async createContactPair(options) {
      const pair = await Promise.all([createTestClient(options), createTestClient(options)]);
      await addMutualContacts(...pair);
      return pair;
    },

    async advanceTime(durationMs) {
      await getServer().clock.advanceTime(durationMs);
      for (const client of clients) client.clock.advanceTime(durationMs);
    },
  };
}
