import { readFile, writeFile } from 'node:fs/promises';
import { FILE_CHUNK_BYTES, getEncryptedFileSize } from '@alcove/crypto';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES, type FileReference } from '@alcove/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import { waitForStatus } from '../harness/chat';
import {
  computeSha256,
  createDocument,
  listBlobFiles,
  listTemporaryFiles,
  openFile,
  prepareFile,
  sendFile,
  waitForBlob,
} from './files';

const ENCRYPTED_CHUNK_BYTES = getEncryptedFileSize(FILE_CHUNK_BYTES);

const { createContactPair, createTestClient, getServer } = setUpHarness();
let sender: TestClient;
let recipient: TestClient;

beforeAll(async () => {
  [sender, recipient] = await createContactPair();
});

/** Sends two chunks, and replaces the relay's blob before the recipient downloads it. */
async function sendWithChangedBlob(changeBlob: (blob: Buffer) => Buffer) {
  await recipient.goOffline();
  const draft = await sendFile(sender, recipient, createDocument(2 * FILE_CHUNK_BYTES));
  await waitForStatus(sender, recipient.accountId, 'sent');
  const { storageId } = draft.content.file;
  const path = await getServer().getBlobPath(storageId);
  const blob = changeBlob(await readFile(path));
  await writeFile(path, blob);
  await getServer().executeSql('update files set size_bytes = $1 where id = $2', [
    blob.length,
    storageId,
  ]);
  await recipient.goOnline();
  return draft;
}

async function sendWithChangedReference(changes: Partial<FileReference>) {
  const draft = await prepareFile(sender, createDocument());
  Object.assign(draft.content.file, changes);
  await sender.services.attachments.sendDraft(recipient.accountId, draft);
  return draft;
}

function swapChunks(blob: Buffer) {
  return Buffer.concat([
    blob.subarray(ENCRYPTED_CHUNK_BYTES),
    blob.subarray(0, ENCRYPTED_CHUNK_BYTES),
  ]);
}

describe('a damaged file', () => {
  it.each([
    ['reordered chunks', () => sendWithChangedBlob(swapChunks)],
    [
      'an altered last chunk',
      () => sendWithChangedBlob((blob) => blob.fill(0, blob.length - 99, blob.length - 50)),
    ],
    ['a wrong hash', () => sendWithChangedReference({ sha256: '0'.repeat(64) })],
  ])('with %s never reaches the viewer', async (_, sendDamagedFile) => {
    const draft = await sendDamagedFile();

    await expect(openFile(recipient, draft)).rejects.toMatchObject({ code: 'damagedBlob' });

    await waitForBlob(recipient, draft, 'damaged');
    expect(recipient.adapters.documentExport.viewedFiles).toEqual([]);
    expect(listTemporaryFiles(recipient)).toEqual([]);
  });

  it.each([
    ['is truncated', () => sendWithChangedBlob((blob) => blob.subarray(0, ENCRYPTED_CHUNK_BYTES))],
    ['is larger than declared', () => sendWithChangedReference({ sizeBytes: 1 })],
  ])('that %s is not stored', async (_, sendDamagedFile) => {
    const { id } = await waitForBlob(recipient, await sendDamagedFile(), 'damaged');

    expect(await listBlobFiles(recipient)).not.toContain(id);
  });
});

describe('a download waits for a tap', () => {
  it('if the file is large', async () => {
    const file = createDocument(MAX_AUTOMATIC_DOWNLOAD_BYTES + 1);
    const draft = await sendFile(sender, recipient, file);
    const { id } = await waitForBlob(recipient, draft, 'remote');

    await recipient.services.transfers.requestDownload(id);

    expect(await openFile(recipient, draft)).toMatchObject({
      sha256: computeSha256(file.contents),
    });
  });

  it('if the sender is not a contact', async () => {
    const nonContact = await createTestClient();
    await sender.services.contacts.addContactByNumber(nonContact.phoneE164);

    await waitForBlob(nonContact, await sendFile(sender, nonContact), 'remote');

    expect(nonContact.adapters.transferLibrary.countRequests()).toBe(0);
  });
});
