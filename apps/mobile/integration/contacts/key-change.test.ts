import { beforeEach, describe, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import {
  deliverText,
  getContact,
  listNotices,
  listTexts,
  markVerified,
  sendText,
  waitForBadge,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import { compareCodes, verifyInPerson } from './verification-steps';

const { createContactPair, createRegisteredClient, getServer } = setUpHarness();

describe('a verified contact who reinstalls while a message is queued', () => {
  let sender: TestClient;
  let contact: TestClient;

  beforeEach(async () => {
    [sender, contact] = await createContactPair();
    await markVerified(sender, contact);
    await deliverText(sender, contact, 'before');
    await sender.goOffline();
    await sendText(sender, contact, 'queued');
    await contact.reinstallApp();
    await contact.services.contacts.addContactByNumber(sender.phoneE164);
    await sender.goOnline();
    await waitForBadge(sender, contact, 'keyChanged');
  });

  async function acceptKeyChange(): Promise<void> {
    const { unacceptedFingerprints } = await getContact(sender, contact);
    await sender.services.contacts.acceptKeyChange(contact.accountId, unacceptedFingerprints);
  }

  it('is sent verification steps and nothing else, on the old device or the new', async () => {
    await compareCodes(sender, contact);

    const relayedMessages = await getServer().executeSql(
      "SELECT 1 FROM envelopes WHERE from_device = $1 AND type = 'message'",
      [sender.deviceId],
    );
    expect(relayedMessages).toEqual([]);
    expect(await listTexts(contact, sender.accountId)).toEqual([]);
    expect(await waitForText(sender, contact.accountId, 'queued')).toMatchObject({
      status: 'queued',
    });
  });

  it('receives the message after "Continue anyway", and stays red', async () => {
    await acceptKeyChange();

    await waitForStatus(sender, contact.accountId, 'delivered');
    expect(await listTexts(contact, sender.accountId)).toEqual(['queued']);
    expect(await getContact(sender, contact)).toMatchObject({ badgeState: 'keyChanged' });
  });

  it('receives the message after removing the old device and verifying again', async () => {
    const { devices, ownDevices } = contact.services;
    await devices.refreshDeviceList(contact.accountId);
    const { unconfirmed } = await ownDevices.watchDevices().getValue();
    await Promise.all(unconfirmed.map(ownDevices.removeDevice));

    await verifyInPerson(sender, contact);

    await waitForText(contact, sender.accountId, 'queued');
    expect(await getContact(sender, contact)).toMatchObject({ badgeState: 'verified' });
    expect(await listNotices(sender, contact.accountId)).toEqual(['keyChanged', 'verified']);
  });

  it('is held again when a key appears that the user did not accept', async () => {
    await acceptKeyChange();

    const laterDevice = await createRegisteredClient({ phoneE164: contact.phoneE164 });

    await expect
      .poll(() => getContact(sender, contact))
      .toMatchObject({ unacceptedFingerprints: [laterDevice.keys.identity.fingerprint] });
  });

  it('has their messages marked, also after "Continue anyway"', async () => {
    await acceptKeyChange();

    await sendText(contact, sender, 'from the new key');

    const message = await waitForText(sender, contact.accountId, 'from the new key');
    expect(message.isFromUnverifiedKey).toBe(true);
  });
});
