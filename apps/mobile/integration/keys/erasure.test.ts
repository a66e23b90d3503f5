import { cpSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import { createFilledOfflineClient } from './device-state';

const harness = setUpHarness();

describe('erasure', () => {
  /** Copies the data directory, and returns a function that puts the copy back. */
  function copyDataDirectory(client: TestClient, filter?: (path: string) => boolean): () => void {
    const { data } = client.adapters.fileSystem.directories;
    const copyDirectory = harness.installTestClient().storage.documentsDirectory;
    cpSync(data, copyDirectory, { recursive: true, filter });
    return () => {
      client.killApp();
      cpSync(copyDirectory, data, { recursive: true });
    };
  }

  it('opens a copy of the data directory while the user is signed in', async () => {
    const client = await createFilledOfflineClient(harness);
    const restoreCopy = copyDataDirectory(client);

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('signedIn');
  });

  it('cannot open that copy after sign-out', async () => {
    const client = await createFilledOfflineClient(harness);
    const restoreCopy = copyDataDirectory(client);
    await client.lifecycle.signOut();

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('unreadable');
  });

  it('cannot open a copy of the database with an entry that survived the sign-out', async () => {
    const client = await createFilledOfflineClient(harness);
    const restoreCopy = copyDataDirectory(client, (path) => !path.endsWith('installation-secret'));
    client.adapters.keychain.isResetIgnored = true;
    await client.lifecycle.signOut();

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('unreadable');
  });
});
