import { describe, expect, it } from 'vitest';
import { setUpHarness } from '../harness';
import { deliverText, getContact } from '../harness/chat';

const harness = setUpHarness();

it("removes line breaks and directional overrides from a contact's device name", async () => {
  const [owner, contact] = await harness.createContactPair();
  owner.adapters.deviceInfo.getDeviceName = () => 'Work\n\nphone\u202e';

  await deliverText(owner, contact, 'hello');

  const { devices } = await contact.services.contacts.watchKeys(owner.accountId).getValue();
  expect(devices.map(({ name }) => name)).toEqual(['Work phone']);
});

describe('a changed profile', () => {
  it('does not reach a contact whom the user has not written to', async () => {
    const [owner, contact] = await harness.createContactPair();

    await owner.services.profile.saveProfile({ displayName: 'New name' });
    await deliverText(contact, owner, 'hello');

    expect((await getContact(contact, owner)).displayName).not.toBe('New name');
  });

  it('replaces an older one that still waits for Bluetooth', async () => {
    const [owner, contact] = await harness.createContactPair();
    const { settings } = owner.lifecycle;
    await deliverText(owner, contact, 'hello');
    await settings.updateSettings({ transportMode: 'bluetoothOnly', bluetoothConsent: true });
    await owner.services.profile.saveProfile({ displayName: 'Old name' });

    await settings.updateSettings({ transportMode: 'internetOnly' });
    await owner.services.profile.saveProfile({ displayName: 'New name' });

    await expect.poll(() => getContact(contact, owner)).toMatchObject({ displayName: 'New name' });
    expect(
      await owner.executeSql("SELECT id FROM outbox_payloads WHERE transport = 'bluetooth'"),
    ).toEqual([]);
  });
});
