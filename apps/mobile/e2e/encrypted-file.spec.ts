import { createHash, randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { attachFile, exportFile, sendFile } from './support/attachment-flows';
import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, pressButton, startChat } from './support/flows';
import { createTestPhoto, expectUprightTestPhoto, GPS_LATITUDE } from './support/test-photo';

const MEGABYTE = 1024 * 1024;
const PDF_HEADER = '%PDF-1.7\n';

function computeSha256(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

test('a 2 MB PDF opens intact, and the relay stores only ciphertext', async ({
  signUp,
  server,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  const buffer = randomBytes(2 * MEGABYTE).fill(PDF_HEADER, 0, PDF_HEADER.length);

  await sendFile(sender, 'File', { name: 'contract.pdf', mimeType: 'application/pdf', buffer });

  await expect(getMessage(recipient, 'contract.pdf')).toContainText('PDF · 2 MB');
  const opened = await exportFile(recipient, /^Open contract\.pdf/);
  expect(opened.name).toBe('contract.pdf');
  expect(computeSha256(opened.buffer)).toBe(computeSha256(buffer));
  const [row] = await server.executeSql('select id from files');
  const blob = await readFile(await server.getBlobPath(String(row?.id)));
  expect(computeSha256(blob)).not.toBe(computeSha256(buffer));
  expect(blob.includes(PDF_HEADER)).toBe(false);
});

test('a file over the limit is refused with its size', async ({
  signUp,
  createAccount,
}, testInfo) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));
  const path = testInfo.outputPath('archive.zip');
  await writeFile(path, '');
  await truncate(path, 120 * MEGABYTE);

  await attachFile(sender, 'File', path);

  await expect(sender.page.getByRole('alert')).toHaveText(
    'This file is 120 MB. You can send files up to 100 MB.',
  );
});

test('a photo sent as a file arrives upright and without its position', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);

  await sendFile(sender, 'File', await createTestPhoto(sender.page));

  await expectUprightTestPhoto(recipient.page.getByRole('listitem'));
  await pressButton(recipient, 'Open photo');
  const saved = await exportFile(recipient, 'Save a copy');
  expect(saved.name).toBe('site.jpg');
  expect(saved.buffer.includes(GPS_LATITUDE, 0, 'hex')).toBe(false);
});

test('a video loses its position before it is sent', async ({ signUp, createAccount }) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));
  const buffer = Buffer.from('\0\0\0\x08ftyp\0\0\0\0©xyz+48.8584+002.2945/', 'latin1');

  await attachFile(sender, 'File', { name: 'site.mov', mimeType: 'video/quicktime', buffer });

  await expect(sender.page.getByRole('dialog')).toContainText('Its location tag was removed');
});
