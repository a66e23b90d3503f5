import { BLOB_TTL_MS, MINUTE_MS } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { selectTransportMode, waitForStatus } from '../harness/chat';
import {
  createDocument,
  getLastMessage,
  listBlobFiles,
  listTemporaryFiles,
  openFile,
  prepareFile,
  sendFile,
  waitForBlob,
} from './files';

const FILE_QUOTA_BYTES = 6_000_000;

const { advanceTime, createContactPair } = setUpHarness({ fileQuotaBytes: FILE_QUOTA_BYTES });
let sender: TestClient;
let recipient: TestClient;

beforeAll(async () => {
  [sender, recipient] = await createContactPair({ operatingSystem: 'ios' });
});

afterEach(async () => {
  for (const client of [sender, recipient]) {
    client.adapters.faults.clearFaults();
    await client.lifecycle.settings.updateSettings({ transportMode: 'internetOnly' });
    await client.goOnline();
  }
});

/** Sends a file, and resolves when the transfer of `client` is paused after its first chunk. */
async function sendWithPausedTransfer(client: TestClient) {
  const pause = client.adapters.faults.pauseOperation(/^transfer\./);
  const draft = await sendFile(sender, recipient);
  return { draft, resumeTransfer: await pause };
}

async function expectDelivery(draft: Awaited<ReturnType<typeof sendFile>>) {
  expect(await openFile(recipient, draft)).toMatchObject({ sha256: draft.content.file.sha256 });
}

describe('an upload', () => {
  it('reports its progress', async () => {
    const { draft, resumeTransfer } = await sendWithPausedTransfer(sender);

    const fraction = sender.services.transfers.store.getState()[draft.blobId];

    expect(fraction).toSatisfy((value: number) => value > 0 && value < 1);
    resumeTransfer();
    await expectDelivery(draft);
  });

  it('stays queued while offline', async () => {
    await sender.goOffline();
    const draft = await sendFile(sender, recipient);

    await advanceTime(60 * MINUTE_MS);

    expect(await getLastMessage(sender, recipient)).toMatchObject({ status: 'queued' });
    await sender.goOnline();
    await expectDelivery(draft);
  });

  it('can be retried after a cancellation', async () => {
    const { draft } = await sendWithPausedTransfer(sender);

    await sender.services.transfers.cancelTransfer(draft.blobId);

    const message = await waitForStatus(sender, recipient.accountId, 'failed');
    expect(message.failureReason).toBe('uploadCancelled');
    await sender.services.messaging.retryMessage(message.sequence);
    await expectDelivery(draft);
  });

  it('fails its message after repeated errors', async () => {
    sender.adapters.faults.failOperations(/^transfer\./);
    await sendFile(sender, recipient, createDocument(70_000));

    const failureReason = await waitUntil(async () => {
      await advanceTime(5_000);
      return (await getLastMessage(sender, recipient)).failureReason;
    });

    expect(failureReason).toBe('uploadFailed');
  });

  it('starts again after a stall', async () => {
    const { draft } = await sendWithPausedTransfer(sender);
    const requestCount = sender.adapters.transferLibrary.countRequests();

    await waitUntil(async () => {
      await advanceTime(MINUTE_MS);
      return sender.adapters.transferLibrary.countRequests() > requestCount;
    });

    await expectDelivery(draft);
  });

  it('fails its message when the quota is full', async () => {
    await sendFile(sender, recipient, createDocument(FILE_QUOTA_BYTES));

    const message = await waitForStatus(sender, recipient.accountId, 'failed');

    expect(message.failureReason).toBe('quotaExceeded');
  });

  it('stops when its message is deleted', async () => {
    await sendWithPausedTransfer(sender);

    await sender.services.messaging.deleteMessage(
      (await getLastMessage(sender, recipient)).sequence,
    );

    await expect.poll(() => sender.services.transfers.store.getState()).toEqual({});
  });
});

describe.each([
  ['upload', () => sender],
  ['download', () => recipient],
])('an interrupted %s', (_, getClient) => {
  it('completes after the app is killed', async () => {
    const { draft } = await sendWithPausedTransfer(getClient());

    await getClient().launchApp();

    await expectDelivery(draft);
  });

  it('completes when the network returns', async () => {
    const { draft, resumeTransfer } = await sendWithPausedTransfer(getClient());
    await getClient().goOffline();
    getClient().adapters.faults.failOperations(/^transfer\./);
    resumeTransfer();
    await expect.poll(() => getClient().services.transfers.store.getState()).toEqual({});

    getClient().adapters.faults.clearFaults();
    await getClient().goOnline();

    await expectDelivery(draft);
  });
});

it('leaves nothing of a cancelled download', async () => {
  const { draft } = await sendWithPausedTransfer(recipient);
  const { id } = await waitForBlob(recipient, draft, 'downloading');

  await recipient.services.transfers.cancelTransfer(id);

  await waitForBlob(recipient, draft, 'remote');
  expect(listTemporaryFiles(recipient)).toEqual([]);
});

describe('in Bluetooth only mode', () => {
  it('uploads nothing before the user says yes', async () => {
    await selectTransportMode(sender, 'bluetoothOnly');
    const requestCount = sender.adapters.transferLibrary.countRequests();

    const draft = await sendFile(sender, recipient);

    const { sequence } = await waitForStatus(sender, recipient.accountId, 'awaitingChoice');
    await waitForBlob(sender, draft, 'stored');
    expect(sender.adapters.transferLibrary.countRequests()).toBe(requestCount);
    await sender.services.messaging.sendOverInternet(sequence);
    await expectDelivery(draft);
  });

  it('asks before uploading a file that was queued in another mode', async () => {
    await sender.goOffline();
    const draft = await sendFile(sender, recipient);

    await selectTransportMode(sender, 'bluetoothOnly');

    await waitForBlob(sender, draft, 'stored');
    expect(await getLastMessage(sender, recipient)).toMatchObject({ status: 'awaitingChoice' });
  });

  it('downloads nothing without a tap', async () => {
    await selectTransportMode(recipient, 'bluetoothOnly');
    const requestCount = recipient.adapters.transferLibrary.countRequests();

    await waitForBlob(recipient, await sendFile(sender, recipient), 'remote');

    expect(recipient.adapters.transferLibrary.countRequests()).toBe(requestCount);
  });
});

describe('the encrypted file is deleted', () => {
  it('with its message', async () => {
    const { id } = await waitForBlob(recipient, await sendFile(sender, recipient));

    await recipient.services.messaging.deleteMessage(
      (await getLastMessage(recipient, sender)).sequence,
    );

    await expect.poll(() => listBlobFiles(recipient)).not.toContain(id);
  });

  it('with its chat', async () => {
    await waitForBlob(recipient, await sendFile(sender, recipient));

    await recipient.services.conversations.deleteConversation(sender.accountId);

    await expect.poll(() => listBlobFiles(recipient)).toEqual([]);
  });

  it('with its contact', async () => {
    const [contact, user] = await createContactPair();
    await waitForBlob(user, await sendFile(contact, user));

    await user.services.contacts.removeContact(contact.accountId);

    await expect.poll(() => listBlobFiles(user)).toEqual([]);
  });

  it('if the app is killed before it is sent', async () => {
    const { blobId } = await prepareFile(sender, createDocument());

    await sender.launchApp();

    await expect.poll(() => listBlobFiles(sender)).not.toContain(blobId);
  });
});

it('leaves no file and no request after a sign-out during a download', async () => {
  const [contact, user] = await createContactPair();
  const pause = user.adapters.faults.pauseOperation(/^transfer\./);
  await sendFile(contact, user);
  const resumeTransfer = await pause;

  await user.lifecycle.signOut();

  expect(user.adapters.transferLibrary.countOpenRequests()).toBe(0);
  resumeTransfer();
  await user.clock.yieldToEventLoop();
  expect([...user.storage.readFiles().keys()]).toEqual([]);
});

it('reports a file that has expired on the relay', async () => {
  await selectTransportMode(recipient, 'bluetoothOnly');
  const draft = await sendFile(sender, recipient);
  const { id } = await waitForBlob(recipient, draft, 'remote');
  await advanceTime(BLOB_TTL_MS);
  await recipient.goOnline();

  await recipient.services.transfers.requestDownload(id);

  expect(await waitForBlob(recipient, draft, 'expired')).toMatchObject({ id });
});
