import { createHash, randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { attachFile, chooseFile, exportFile, sendFile } from './support/attachment-flows';
import { expect, test } from './support/fixtures';
import {
  connectUsers,
  fillField,
  getMessage,
  openTab,
  pressButton,
  requestCode,
  sendText,
  startChat,
} from './support/flows';
import { createTestPhoto, GPS_LATITUDE } from './support/test-photo';

const MEGABYTE = 1024 * 1024;
const PDF_HEADER = '%PDF-1.7\n';

function computeSha256(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function expectUprightTestPhoto(container: Locator) {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalHeight', 80);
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

test('an avatar from Profile setup reaches a contact until it is removed', async ({
  openDevice,
  server,
  signUp,
}) => {
  const [device, contact] = await Promise.all([openDevice(), signUp('Contact')]);
  const owner = { ...device, displayName: 'Owner', phoneE164: '+12025550109' };
  await fillField(owner, 'Code', await requestCode(owner, server, owner.phoneE164));
  await chooseFile(owner, 'Add a photo', await createTestPhoto(owner.page));
  await expect(owner.page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await fillField(owner, 'Display name', owner.displayName);
  await pressButton(owner, 'Continue');
  await connectUsers(owner, contact);
  await sendText(owner, 'hello');
  await expectUprightTestPhoto(contact.page.locator('body'));

  await openTab(owner, 'Settings');
  await pressButton(owner, /Owner/);
  await pressButton(owner, 'Remove photo');
  await pressButton(owner, 'Save');

  await expect(contact.page.locator('img')).toHaveCount(0);
});
