import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { uniqBy } from 'es-toolkit/array';
import { beforeAll, describe, expect, it } from 'vitest';
import { readDirectoryFiles } from '../../dev/fakes/fake-phone-storage';
import { setUpHarness, type TestClient } from '../harness';
import { addMutualContacts } from '../harness/chat';
import { listDeviceSecrets } from './device-secrets';
import { findSecrets, type Secret } from './find-secrets';
import type { ScenarioModule } from './scenario';

const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios');

const harness = setUpHarness();
const { getServer, listTestClients } = harness;

type Contents = (Buffer | string)[];

function readDeviceFiles({ storage }: TestClient): Contents {
  const files = storage.readFiles();
  // The one secret that is stored unencrypted. It must appear nowhere else.
  files.delete('documents/data/installation-secret');
  return [...files].flat();
}

const LOCATIONS = {
  'device files': () => listTestClients().flatMap(readDeviceFiles),
  'the keystore': () =>
    listTestClients().flatMap(({ storage }) => [...storage.keychainItems].flat()),
  AsyncStorage: () =>
    listTestClients().flatMap(({ storage }) => [...storage.asyncStorageItems].flat()),
  'the device log': () => listTestClients().map((client) => client.readLog()),
  'network traffic': () => listTestClients().flatMap((client) => client.readTraffic()),
  'radio traffic': () =>
    listTestClients()
      .flatMap(({ adapters }) => adapters.bluetoothRadio.controller.readTraffic())
      .map((bytes) => Buffer.from(bytes)),
  'the server log': () => [getServer().getLog()],
  'the server database': async () => [await getServer().dumpDatabase()],
  'server blobs': () => [...readDirectoryFiles(getServer().fileStorageDirectory)].flat(),
} satisfies Record<string, () => Contents | Promise<Contents>>;

describe('after every feature was used', () => {
  let secrets: Secret[] = [];

  // Prekeys and ratchet keys are replaced as they are used, so they are collected repeatedly.
  async function collectDeviceSecrets(): Promise<void> {
    for (const client of listTestClients()) {
      if (client.state.status === 'signedIn') secrets.push(...(await listDeviceSecrets(client)));
    }
    secrets = uniqBy(secrets, ({ value }) => Buffer.from(value).toString('hex'));
  }

  beforeAll(async () => {
    const sender = await harness.signUpTestClient();
    const recipient = await harness.signUpTestClient();
    await addMutualContacts(sender, recipient);
    await collectDeviceSecrets();
    for (const fileName of readdirSync(SCENARIOS_DIRECTORY)) {
      const { runScenario } = (await import(
        path.join(SCENARIOS_DIRECTORY, fileName)
      )) as ScenarioModule;
      await runScenario({
        harness,
        sender,
        recipient,
        addSecret: (name, value) => secrets.push({ name, value }),
      });
      await collectDeviceSecrets();
    }
  });

  it.each(Object.entries(LOCATIONS))('no secret is in %s', async (location, readContents) => {
    const forbiddenSecrets = secrets.filter(
      ({ isSentToServer }) => !(isSentToServer && location === 'network traffic'),
    );

    expect(findSecrets(forbiddenSecrets, await readContents())).toEqual([]);
  });
});

describe('a planted secret', () => {
  let sender: TestClient;
  let offlineRecipient: TestClient;

  function writeFile(value: Buffer): Promise<void> {
    const { fileSystem } = sender.adapters;
    return fileSystem.writeFile(`${fileSystem.directories.caches}/planted`, value);
  }

  function sendEnvelope(ciphertext: Buffer): Promise<unknown> {
    return sender.services.connection.sendEnvelope({
      to: offlineRecipient.deviceId,
      fromDevice: sender.deviceId,
      type: 'message',
      nonce: randomBytes(12).toString('hex'),
      ciphertext,
    });
  }

  function uploadBlob(value: Buffer): Promise<unknown> {
    return fetch(`${sender.adapters.serverUrl}/files/${randomBytes(16).toString('hex')}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${sender.requireState('signedIn').account.sessionToken}` },
      body: new Uint8Array(value),
    });
  }

  beforeAll(async () => {
    [sender, offlineRecipient] = await harness.createContactPair();
    await offlineRecipient.goOffline();
  });

  it.each<[keyof typeof LOCATIONS, (value: Buffer) => unknown]>([
    ['device files', writeFile],
    [
      'AsyncStorage',
      (value) => sender.adapters.keyValueStorage.writeValue('planted', value.toString('base64')),
    ],
    ['the device log', (value) => sender.lifecycle.diagnostics.recordEvent(value.toString('hex'))],
    ['network traffic', sendEnvelope],
    ['the server database', sendEnvelope],
    ['server blobs', uploadBlob],
  ])('is found in %s', async (location, plantSecret) => {
    const value = randomBytes(200);

    await plantSecret(value);

    expect(findSecrets([{ name: 'planted', value }], await LOCATIONS[location]())).toEqual([
      'planted',
    ]);
  });
});
