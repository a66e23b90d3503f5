import { DAY_MS, MAX_ADDRESS_BOOK_HASHES_PER_DAY } from '@alcove/protocol';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { PermissionStatus } from '../../src/platform/permissions';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { deliverText, getContact, markVerified, waitForBadge } from '../harness/chat';

const { createContactPair, createRegisteredClient, getServer } = setUpHarness();
let contact: TestClient;
let user: TestClient;

beforeAll(async () => {
  contact = await createRegisteredClient({ phoneE164: '+14155550123' });
});

beforeEach(async () => {
  user = await createRegisteredClient();
  await waitUntil(async () => (await user.executeSql('SELECT 1 FROM contact_matching'))[0]);
});

function setAddressBook(
  numbersByName: Record<string, string>,
  status: PermissionStatus = 'granted',
): void {
  user.adapters.permissions.setStatus('contacts', status);
  user.adapters.addressBook.entries = Object.entries(numbersByName).map(([name, number]) => ({
    name,
    phoneNumbers: [number],
  }));
}

function listSavedContacts() {
  return user.services.contacts.watchContacts().getValue();
}

async function matchContacts() {
  await user.services.contactMatching.matchContacts();
  return listSavedContacts();
}

describe('matching the address book', () => {
  it.each(['granted', 'limited'] as const)(
    'saves the other registered people with %s access',
    async (status) => {
      setAddressBook(
        { Colleague: '(415) 555-0123', Unregistered: '415 555 0199', Me: user.phoneE164 },
        status,
      );

      expect(await matchContacts()).toMatchObject([
        { accountId: contact.accountId, displayName: 'Colleague', phoneE164: contact.phoneE164 },
      ]);
    },
  );

  it('does not read it without the permission', async () => {
    setAddressBook({ Colleague: contact.phoneE164 }, 'denied');

    await matchContacts();

    expect(user.adapters.addressBook.readCount).toBe(0);
  });

  it.each([
    ['+54 11 2345-6789', '+5491123456789'],
    ['+55 11 6123-4567', '+5511961234567'],
  ])('finds %s under the account %s', async (savedNumber, phoneE164) => {
    const { accountId } = await createRegisteredClient({ phoneE164 });
    setAddressBook({ Colleague: savedNumber });

    expect(await matchContacts()).toMatchObject([{ accountId, phoneE164 }]);
  });

  it('runs when the user returns from granting the permission in the system settings', async () => {
    user.adapters.appState.setStatus('background');
    setAddressBook({ Colleague: contact.phoneE164 });

    user.adapters.appState.setStatus('active');

    await expect.poll(listSavedContacts).toHaveLength(1);
  });

  it('runs again after a day', async () => {
    setAddressBook({});
    await matchContacts();
    setAddressBook({ Colleague: contact.phoneE164 });

    user.clock.advanceTime(DAY_MS);

    await expect.poll(listSavedContacts).toHaveLength(1);
  });

  it('keeps a name that the user typed', async () => {
    await user.services.contacts.addContactByNumber(contact.phoneE164, 'Typed name');
    setAddressBook({ Colleague: contact.phoneE164 });

    expect(await matchContacts()).toMatchObject([{ displayName: 'Typed name' }]);
  });

  it('updates the organization of a contact added by number, without the permission', async () => {
    await user.services.contacts.addContactByNumber(contact.phoneE164);
    await getServer().executeSql(
      'INSERT INTO organization_members (account_id, organization_name) VALUES ($1, $2)',
      [contact.accountId, 'Example Legal'],
    );

    expect(await matchContacts()).toMatchObject([{ organizationName: 'Example Legal' }]);
  });

  it("stops before the relay's limit, so that adding by number still works", async () => {
    const phoneNumbers = Array.from(
      { length: MAX_ADDRESS_BOOK_HASHES_PER_DAY + 1 },
      (_, index) => `+1303${2_000_000 + index}`,
    );
    user.adapters.permissions.setStatus('contacts', 'granted');
    user.adapters.addressBook.entries = [{ name: 'Directory', phoneNumbers }];
    const { contactMatching, contacts } = user.services;

    expect(await contactMatching.matchContacts()).toBe('matched');
    expect(await contactMatching.matchContacts()).toBe('quotaExceeded');
    expect(await contacts.addContactByNumber(contact.phoneE164)).toMatchObject({ status: 'added' });
  });
});

describe('a match that contradicts a stored contact', () => {
  it('does not change the account of its number', async () => {
    const storedId = 'a'.repeat(32);
    await user.services.contacts.saveContact(storedId);
    await user.executeSql('UPDATE contacts SET phone_e164 = ?', [contact.phoneE164]);
    setAddressBook({ Colleague: contact.phoneE164 });

    expect(await matchContacts()).toMatchObject([{ accountId: storedId }]);
  });

  it("does not give its account another person's number and name", async () => {
    await user.services.contacts.saveContact(contact.accountId);
    await user.executeSql("UPDATE contacts SET phone_e164 = '+14155550188'");
    setAddressBook({ Colleague: contact.phoneE164 });

    expect(await matchContacts()).toMatchObject([{ displayName: '+1 415 555 0188' }]);
  });
});

describe('a removed contact', () => {
  beforeEach(async () => {
    setAddressBook({ Colleague: contact.phoneE164 });
    await matchContacts();
    await waitForBadge(user, contact, 'pending');
  });

  it('does not come back with the next match', async () => {
    await user.services.contacts.removeContact(contact.accountId);

    expect(await matchContacts()).toEqual([]);
    expect(await user.executeSql('SELECT id FROM accounts')).toEqual([[user.accountId]]);
  });

  it('follows the address book again once added by number', async () => {
    await user.services.contacts.removeContact(contact.accountId);

    await user.services.contacts.addContactByNumber(contact.phoneE164);

    expect(await matchContacts()).toMatchObject([{ displayName: 'Colleague' }]);
  });

  it('leaves nothing about them in any table', async () => {
    const [owner, removed] = await createContactPair();
    await markVerified(owner, removed);
    await deliverText(removed, owner, 'question');
    await deliverText(owner, removed, 'answer');

    await owner.services.contacts.removeContact(removed.accountId);

    const tables = await owner.executeSql("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const traces = [removed.accountId, removed.deviceId, removed.phoneE164.slice(1)].join('|');
    for (const name of tables.map(String)) {
      const rows = await owner.executeSql(`SELECT * FROM ${name}`);
      expect(rows.join(), name).not.toMatch(new RegExp(traces));
    }
  });

  it('leaves no payload that was queued for them', async () => {
    const owner = await createRegisteredClient();
    await owner.services.profile.saveProfile({ displayName: 'Owner' });
    await owner.services.contacts.addContactByNumber(contact.phoneE164);
    await owner.goOffline();
    await owner.services.messaging.sendText(contact.accountId, 'hello');

    await owner.services.contacts.removeContact(contact.accountId);

    expect(await owner.executeSql('SELECT id FROM outbox_payloads')).toEqual([]);
  });

  it('stays blocked', async () => {
    await user.services.contacts.setBlocked(contact.accountId, true);

    await user.services.contacts.removeContact(contact.accountId);

    expect(await getContact(user, contact)).toMatchObject({ isSaved: false, isBlocked: true });
  });
});
