import { randomBytes } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import { deliverText, getContact, selectTransportMode } from '../harness/chat';
import { readAvatarUri, setAvatar } from './avatars';
import { listBlobFiles } from './files';

const { createContactPair, createTestClient, getServer } = setUpHarness();
let owner: TestClient;
let contact: TestClient;

beforeAll(async () => {
  [owner, contact] = await createContactPair();
  await deliverText(owner, contact, 'hello');
});

async function shareAvatar() {
  const uri = await setAvatar(owner, randomBytes(100));
  await expect.poll(() => readAvatarUri(contact, owner)).toBe(uri);
  return uri;
}

function listRelayFiles() {
  return getServer().executeSql('SELECT id FROM files');
}

it('keeps only the latest avatar on both phones', async () => {
  await shareAvatar();

  await shareAvatar();

  await expect.poll(() => listBlobFiles(owner)).toHaveLength(1);
  await expect.poll(() => listBlobFiles(contact)).toHaveLength(1);
});

it('deletes a removed avatar on both phones', async () => {
  await shareAvatar();

  await owner.services.avatars.setOwnAvatar(null);

  await expect.poll(() => listBlobFiles(owner)).toEqual([]);
  await expect.poll(() => listBlobFiles(contact)).toEqual([]);
});

it('keeps only the latest avatar on the relay', async () => {
  await shareAvatar();

  await shareAvatar();

  await expect.poll(listRelayFiles).toHaveLength(1);
});

it('deletes from the relay an avatar that was removed offline, before a restart', async () => {
  await shareAvatar();
  await owner.goOffline();
  await owner.services.avatars.setOwnAvatar(null);
  await owner.waitUntilIdle();
  await owner.launchApp();

  await owner.goOnline();

  await expect.poll(listRelayFiles).toEqual([]);
});

it('deletes a removed avatar from the relay only after Bluetooth only mode ends', async () => {
  await shareAvatar();
  await selectTransportMode(owner, 'bluetoothOnly');
  await owner.services.avatars.setOwnAvatar(null);
  await owner.waitUntilIdle();
  expect(await listRelayFiles()).not.toEqual([]);

  await selectTransportMode(owner, 'internetOnly');

  await expect.poll(listRelayFiles).toEqual([]);
});

it('shares a name and an avatar that were saved offline', async () => {
  await owner.goOffline();
  const uri = await setAvatar(owner, randomBytes(100));
  await owner.services.profile.saveProfile({ displayName: 'New name' });
  await expect.poll(() => readAvatarUri(owner, owner)).toBe(uri);

  await owner.goOnline();

  await expect.poll(() => readAvatarUri(contact, owner)).toBe(uri);
  expect(await getContact(contact, owner)).toMatchObject({ displayName: 'New name' });
});

it('downloads the avatar of an unknown sender only once they are a contact', async () => {
  const uri = await shareAvatar();
  const recipient = await createTestClient();
  await owner.services.contacts.addContactByNumber(recipient.phoneE164);
  await deliverText(owner, recipient, 'hello');
  expect(await recipient.executeSql('SELECT id FROM blobs')).toEqual([]);

  await recipient.services.contacts.addContactByNumber(owner.phoneE164);

  await expect.poll(() => readAvatarUri(recipient, owner)).toBe(uri);
});
