import { describe, expect, it } from 'vitest';
import {
  computeSha256,
  createDocument,
  openFile,
  sendFile,
  waitForBlob,
} from '../attachments/files';
import { setUpHarness, type TestClient } from '../harness';

const { createContactPair, createRegisteredClient } = setUpHarness();

async function restartAfterPowerLoss(client: TestClient): Promise<void> {
  client.killApp();
  client.storage.simulatePowerLoss();
  await client.launchApp();
}

describe('a power loss', () => {
  it('keeps the keys of a phone that has just signed up', async () => {
    const client = await createRegisteredClient();

    await restartAfterPowerLoss(client);

    expect(client.state.status).toBe('signedIn');
  });

  it('does not stop a wipe that has begun', async () => {
    const client = await createRegisteredClient();
    const pause = client.adapters.faults.pauseOperation(/^fs\.unlink installation-secret$/);
    void client.lifecycle.eraseDevice();
    await pause;

    await restartAfterPowerLoss(client);

    expect(client.state).toMatchObject({ status: 'wiped', reason: 'erase' });
  });

  it('keeps a file that has just arrived', async () => {
    const [sender, recipient] = await createContactPair();
    const file = createDocument();
    const draft = await sendFile(sender, recipient, file);
    await waitForBlob(recipient, draft);

    await restartAfterPowerLoss(recipient);

    expect((await openFile(recipient, draft))?.sha256).toBe(computeSha256(file.contents));
  });
});
