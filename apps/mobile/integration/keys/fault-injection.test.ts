import { beforeAll, describe, expect, it } from 'vitest';
import type { Fault, FaultInjector } from '../../dev/fakes/fault-injector';
import { setUpHarness, type TestClient } from '../harness';
import { deliverText, listAllTexts } from '../harness/chat';
import {
  fillStorage,
  FIRST_LAUNCH_LOCATIONS,
  getRevocationLocation,
  listStoredLocations,
} from './device-state';
import { restoreFixture } from './format-fixture';

const FAULTS: Fault[] = ['crashBefore', 'crashAfter', 'error'];
const SWEEP_TIMEOUT_MS = 240_000;

interface Flow {
  prepareClient: () => TestClient | Promise<TestClient>;
  /** Calls `onStart` directly before the flow's first storage operation. */
  runFlow: (client: TestClient, onStart: (faults: FaultInjector) => void) => Promise<unknown>;
  /** Receives the client after the fault, with the app killed. */
  assertRecovery: (client: TestClient, operationIndex: number) => Promise<void>;
}

const harness = setUpHarness();

/** Runs the flow on a new client, and resolves the storage operations that it started. */
async function runFlowOnce(flow: Flow, injectFault?: (faults: FaultInjector) => void) {
  const client = await flow.prepareClient();
  let startIndex = 0;
  await flow.runFlow(client, (faults) => {
    startIndex = faults.operations.length;
    injectFault?.(faults);
  });
  client.killApp();
  return { client, operations: client.adapters.faults.operations.slice(startIndex) };
}

function isSchemaStatement(operation = ''): boolean {
  return operation.startsWith('sqlite.execute CREATE');
}

async function injectAtEveryOperation(fault: Fault, flow: Flow): Promise<void> {
  const { operations } = await runFlowOnce(flow);
  expect(operations).not.toEqual([]);

  for (const [index, operation] of operations.entries()) {
    // A migration's statements share one transaction, so the first stands for those after it.
    if (isSchemaStatement(operation) && isSchemaStatement(operations[index - 1])) continue;
    const run = await runFlowOnce(flow, (faults) => faults.injectFault(index, fault));
    try {
      expect(run.client.adapters.faults.hasPendingFault()).toBe(false);
      await flow.assertRecovery(run.client, index);
    } catch (error) {
      throw new Error(`no recovery from ${fault} at operation ${index}: ${operation}`, {
        cause: error,
      });
    }
    await run.client.dispose();
  }
}

const runLaunch: Flow['runFlow'] = (client, onStart) =>
  client.launchApp(({ faults }) => onStart(faults));

describe.each(['ios', 'android'] as const)(
  'on %s',
  { timeout: SWEEP_TIMEOUT_MS },
  (operatingSystem) => {
    let signedInPhone: TestClient;

    /** Offline, because every copy is the same device to the server. */
    async function copySignedInPhone(): Promise<TestClient> {
      const client = harness.installTestClient({
        operatingSystem,
        phoneE164: signedInPhone.phoneE164,
      });
      client.storage.copyFrom(signedInPhone.storage);
      await client.goOffline();
      return client;
    }

    beforeAll(async () => {
      const [sender, recipient] = await harness.createContactPair({ operatingSystem });
      await deliverText(sender, recipient, 'hello');
      await fillStorage(recipient);
      recipient.killApp();
      signedInPhone = recipient;
    });

    it.each(FAULTS)('the first launch never replaces committed keys after %s', (fault) =>
      injectAtEveryOperation(fault, {
        prepareClient: () =>
          harness.installTestClient({ operatingSystem, phoneE164: signedInPhone.phoneE164 }),
        runFlow: runLaunch,
        async assertRecovery(client) {
          const isCommitted =
            client.state.status === 'signedOut' ||
            client.storage.readFiles().has('documents/data/alcove.db');
          const [previousEntry] = client.storage.keychainItems.values();

          await client.launchApp();

          const [entry] = client.storage.keychainItems.values();
          expect(client.state.status).toBe('signedOut');
          expect(entry === previousEntry).toBe(isCommitted);
          expect(listStoredLocations(client)).toEqual(FIRST_LAUNCH_LOCATIONS);
        },
      }),
    );

    it.each(FAULTS)('a later launch keeps the keys and the history after %s', (fault) =>
      injectAtEveryOperation(fault, {
        prepareClient: copySignedInPhone,
        runFlow: runLaunch,
        async assertRecovery(client) {
          await client.launchApp();

          expect(client.storage.keychainItems).toEqual(signedInPhone.storage.keychainItems);
          expect(await listAllTexts(client)).toEqual(['hello']);
        },
      }),
    );

    it.each(FAULTS)('sign-up keeps the keys, stays revocable and can finish after %s', (fault) => {
      let deviceId: string;

      async function isRegistered(): Promise<boolean> {
        const sql = 'SELECT id FROM devices WHERE id = $1';
        return (await harness.getServer().executeSql(sql, [deviceId])).length > 0;
      }

      return injectAtEveryOperation(fault, {
        async prepareClient() {
          const client = harness.installTestClient({ operatingSystem });
          await client.launchApp();
          deviceId = client.deviceId;
          return client;
        },
        runFlow(client, onStart) {
          onStart(client.adapters.faults);
          return Promise.race([client.submitCode(), client.process.crash]);
        },
        async assertRecovery(client) {
          if (await isRegistered()) {
            expect(client.storage.asyncStorageItems.get('revocation.stored')).toContain(deviceId);
          }

          await client.launchApp();
          if (client.state.status === 'signedOut') await client.submitCode();

          expect(client.state.status).toBe('signedIn');
          expect(client.deviceId).toBe(deviceId);
          expect(await isRegistered()).toBe(true);
        },
      });
    });

    it.each(FAULTS)('sign-out leaves only the unsent revocation after %s', (fault) =>
      injectAtEveryOperation(fault, {
        async prepareClient() {
          const client = await copySignedInPhone();
          await client.launchApp();
          await fillStorage(client);
          await client.waitUntilIdle();
          return client;
        },
        runFlow(client, onStart) {
          onStart(client.adapters.faults);
          return Promise.race([client.lifecycle.signOut(), client.process.crash]);
        },
        async assertRecovery(client, operationIndex) {
          // Creating the data directory fails, so that no new keys hide what is left of the old ones.
          await client.launchApp(({ faults }) => faults.failOperations(/^fs\.mkdir data$/));

          const hasSignOutStarted = fault !== 'crashBefore' || operationIndex > 0;
          if (hasSignOutStarted) {
            expect(listStoredLocations(client)).toEqual([
              getRevocationLocation(signedInPhone.deviceId),
            ]);
          } else {
            expect(await listAllTexts(client)).toEqual(['hello']);
          }
        },
      }),
    );
  },
);

describe('the upgrade from version 1', { timeout: SWEEP_TIMEOUT_MS }, () => {
  let expectedText: string;

  it.each(FAULTS)('keeps the history after %s', (fault) =>
    injectAtEveryOperation(fault, {
      async prepareClient() {
        const client = harness.installTestClient();
        expectedText = restoreFixture('version-1', client.storage).text;
        await client.goOffline();
        return client;
      },
      runFlow: runLaunch,
      async assertRecovery(client) {
        await client.launchApp();

        expect(await listAllTexts(client)).toEqual([expectedText]);
      },
    }),
  );
});
