import { FILE_CHUNK_BYTES } from '@alcove/crypto';
import { MAX_FILE_SIZE_BYTES } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createFakePhoto } from '../../dev/fakes/attachments/fake-photo-encoder';
import { setUpHarness, type TestClient } from '../harness';
import {
  computeSha256,
  createDocument,
  createVideo,
  listBlobFiles,
  listTemporaryFiles,
  openFile,
  pickFile,
  prepareFile,
  sendFile,
  waitForBlob,
} from './files';

const PIXELS = Buffer.from('0123456789');
const PHOTO = { name: 'site.HEIC', mime: 'image/heic', contents: createFakePhoto(PIXELS, 'GPS') };
const POSITION_BOX = '©xyz+48.8584+002.2945/';

const { createContactPair } = setUpHarness();

describe.each(['android', 'ios'] as const)('on %s', (operatingSystem) => {
  let sender: TestClient;
  let recipient: TestClient;

  beforeAll(async () => {
    [sender, recipient] = await createContactPair({ operatingSystem });
  });

  afterEach(() => {
    sender.adapters.faults.clearFaults();
    recipient.adapters.documentExport.hasViewer = true;
  });

  it.each([0, FILE_CHUNK_BYTES + 1])('opens a file of %i bytes intact', async (sizeBytes) => {
    const file = createDocument(sizeBytes);

    const viewedFile = await openFile(recipient, await sendFile(sender, recipient, file));

    expect(viewedFile?.sha256).toBe(computeSha256(file.contents));
  });

  it.each([0, 100])('saves a file of %i bytes intact', async (sizeBytes) => {
    const file = createDocument(sizeBytes);
    const { id } = await waitForBlob(recipient, await sendFile(sender, recipient, file));

    await recipient.services.attachments.saveFile({ blobId: id, name: file.name });

    expect(recipient.adapters.documentExport.savedFiles.at(-1)).toEqual({
      name: file.name,
      sha256: computeSha256(file.contents),
    });
  });

  it.each([
    ['報告.pdf', '報告.pdf'],
    ['résumé #2 100%.pdf', 'résumé #2 100%.pdf'],
    ['notes.', 'notes'],
    ['a:b.txt', 'a_b.txt'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(251)}.pdf`],
  ])('opens the file named %j', async (name, expectedName) => {
    const picked = await pickFile(sender, createDocument(10));
    const draft = await sender.services.attachments.prepareFile({ ...picked, name });
    await sender.services.attachments.sendDraft(recipient.accountId, draft);

    expect(await openFile(recipient, draft)).toMatchObject({ name: expectedName });
  });

  it.each(['documents', 'photos'] as const)(
    'leaves no plaintext of a file from %s',
    async (source) => {
      await openFile(recipient, await sendFile(sender, recipient, PHOTO, source));

      expect([...listTemporaryFiles(sender), ...listTemporaryFiles(recipient)]).toEqual([]);
    },
  );

  it.each(['documents', 'photos'] as const)(
    'sends only the pixels of a photo from %s',
    async (source) => {
      const { id } = await waitForBlob(recipient, await sendFile(sender, recipient, PHOTO, source));

      expect(await recipient.services.attachments.readImageUri(id)).toBe(
        `data:image/jpeg;base64,${createFakePhoto(PIXELS).toString('base64')}`,
      );
    },
  );

  it.each([
    { format: 'JPEG', header: '\xff\xd8\xff', expectedName: 'scan.jpg' },
    { format: 'PNG', header: '\x89PNG', expectedName: 'scan.png' },
    { format: 'WebP', header: 'RIFF\0\0\0\0WEBP', expectedName: 'scan.jpg' },
    { format: 'HEIC', header: '\0\0\0\x18ftypheic', expectedName: 'scan.jpg' },
    { format: 'CR3', header: '\0\0\0\x18ftypcrx ', expectedName: 'scan.jpg' },
  ])('encodes a $format photo that has no extension', async ({ header, expectedName }) => {
    const contents = Buffer.concat([Buffer.from(header, 'latin1'), PHOTO.contents]);
    const file = { name: 'scan', mime: 'application/octet-stream', contents };

    const { content } = await prepareFile(sender, file);

    expect(content).toMatchObject({
      name: expectedName,
      file: { sha256: computeSha256(createFakePhoto(PIXELS)) },
    });
  });

  it('sends a video without its position', async () => {
    const video = {
      name: 'site.mov',
      mime: 'video/quicktime',
      contents: createVideo(POSITION_BOX),
    };

    const viewedFile = await openFile(recipient, await sendFile(sender, recipient, video));

    const paddingBox = 'free'.padEnd(POSITION_BOX.length, '\0');
    expect(viewedFile?.sha256).toBe(computeSha256(createVideo(paddingBox)));
  });

  it('refuses a photo whose metadata cannot be removed', async () => {
    const draft = prepareFile(sender, createDocument(10, 'broken.jpg'));

    await expect(draft).rejects.toMatchObject({ code: 'unreadablePhoto' });
  });

  it.each(['documents', 'photos'] as const)('picks nothing from %s on cancel', async (source) => {
    sender.adapters.pickers.selection = null;

    expect(await sender.adapters.filePicker.pickFile(source)).toBeNull();
  });

  it('refuses a file over the limit without reading or keeping it', async () => {
    const sizeBytes = MAX_FILE_SIZE_BYTES + 1;
    sender.adapters.faults.failOperations(/^fs\.(read|moveFile) /);

    const draft = prepareFile(sender, { ...createDocument(10), reportedSizeBytes: sizeBytes });

    await expect(draft).rejects.toMatchObject({ name: 'FileTooLargeError', sizeBytes });
    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('reports a full disk during encryption and leaves nothing', async () => {
    sender.adapters.faults.failOperations(/^fs\.appendFile/);

    await expect(prepareFile(sender, createDocument())).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('leaves nothing of a cancelled encryption', async () => {
    const picked = await pickFile(sender, createDocument());

    const draft = sender.services.attachments.prepareFile(picked, { signal: AbortSignal.abort() });

    await expect(draft).rejects.toThrow('aborted');
    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('deletes a discarded draft', async () => {
    const { blobId } = await prepareFile(sender, createDocument());

    sender.services.attachments.discardDraft(blobId);

    await expect.poll(() => listBlobFiles(sender)).not.toContain(blobId);
  });

  it('reports that no app opens a file', async () => {
    recipient.adapters.documentExport.hasViewer = false;

    const opening = openFile(recipient, await sendFile(sender, recipient));

    await expect(opening).rejects.toMatchObject({ code: 'noViewer' });
  });
});
