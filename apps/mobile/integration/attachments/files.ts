import { createHash, randomBytes } from 'node:crypto';
import type { FileContent } from '@alcove/protocol';
import type { SelectableFile } from '../../dev/fakes/attachments/fake-pickers';
import { readDirectoryFiles } from '../../dev/fakes/fake-phone-storage';
import { blobs, type BlobRow, type BlobState } from '../../src/database/schema/blobs';
import type { Draft } from '../../src/features/attachments/file-drafts';
import type { FileSource, PickedFile } from '../../src/platform/attachments';
import { listMessages } from '../harness/chat';
import type { TestClient } from '../harness/test-client';
import { waitUntil } from '../harness/wait-until';

/** Larger than one chunk of a network stream, so that a transfer can be paused in its middle. */
const DEFAULT_SIZE_BYTES = 200_000;

export function createDocument(sizeBytes = DEFAULT_SIZE_BYTES, name = 'contract.pdf') {
  return { name, mime: 'application/pdf', contents: randomBytes(sizeBytes) };
}

/** `lastBox` is the type and the content of a box that extends to the end of the file. */
export function createVideo(lastBox: string): Buffer {
  return Buffer.from(`\0\0\0\x08ftyp\0\0\0\0${lastBox}`, 'latin1');
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function pickFile(
  { adapters }: Pick<TestClient, 'adapters'>,
  file: SelectableFile,
  source: FileSource = 'documents',
): Promise<PickedFile> {
  adapters.pickers.selection = file;
  const picked = await adapters.filePicker.pickFile(source);
  if (!picked) throw new Error('the picker returned no file');
  return picked;
}

export async function prepareFile(
  client: TestClient,
  file: SelectableFile,
  source?: FileSource,
): Promise<Draft<FileContent>> {
  return client.services.attachments.prepareFile(await pickFile(client, file, source));
}

/** Resolves when the message is stored, before its upload. */
export async function sendFile(
  sender: TestClient,
  recipient: TestClient,
  file: SelectableFile = createDocument(),
  source?: FileSource,
): Promise<Draft<FileContent>> {
  const draft = await prepareFile(sender, file, source);
  await sender.services.attachments.sendDraft(recipient.accountId, draft);
  return draft;
}

/** Waits until the client's copy of the blob of `draft` has `state`. */
export function waitForBlob(
  { services }: Pick<TestClient, 'services'>,
  { content }: Draft,
  state: BlobState = 'stored',
): Promise<BlobRow> {
  return waitUntil(async () => {
    const rows = await services.database.runQuery((reader) => reader.select().from(blobs));
    return rows.find((row) => row.file.storageId === content.file.storageId && row.state === state);
  });
}

export async function getLastMessage(client: TestClient, peer: TestClient) {
  return waitUntil(async () => (await listMessages(client, peer.accountId)).at(-1));
}

/** Waits for the download, and resolves the name and hash of the file that the viewer received. */
export async function openFile(client: TestClient, draft: Draft<FileContent>) {
  const { id } = await waitForBlob(client, draft);
  await client.services.attachments.openFile({ blobId: id, name: draft.content.name });
  return client.adapters.documentExport.viewedFiles.at(-1);
}

export function listBlobFiles({ adapters: { fileSystem } }: TestClient): Promise<string[]> {
  return fileSystem.listDirectory(`${fileSystem.directories.data}/blobs`);
}

export function listTemporaryFiles({ storage }: TestClient): string[] {
  return [...readDirectoryFiles(storage.temporaryDirectory).keys()];
}
