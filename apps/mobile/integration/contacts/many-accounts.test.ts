import { MAX_PRESENCE_ACCOUNTS } from '@alcove/protocol';
import { beforeAll, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import type { ConnectionState } from '../../src/api/relay-socket';
import { createPresenceSubscription } from '../../src/devices/presence-subscription';
import { readContacts } from '../../src/features/contacts/contact-queries';
import { setUpHarness, type TestClient } from '../harness';

// Each group message can name 7 new accounts, so any sender can make a phone store thousands.

const SQLITE_MAX_PARAMETER_COUNT = 32_766;

const { createRegisteredClient } = setUpHarness();

let client: TestClient;

beforeAll(async () => {
  client = await createRegisteredClient();
  await client.goOffline();
});

function createAccountIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => index.toString(16).padStart(32, '0'));
}

function listSubscribedAccountIds(): Promise<string[]> {
  return new Promise((resolve) => {
    const store = createStore<ConnectionState>(() => ({ status: 'disconnected' }));
    function subscribePresence(accountIds: string[]) {
      resolve(accountIds);
      return Promise.resolve([]);
    }
    createPresenceSubscription({
      ...client.services,
      clock: client.clock,
      diagnostics: client.lifecycle.diagnostics,
      connection: { ...client.services.connection, store, subscribePresence },
    });
    store.setState({ status: 'connected' });
  });
}

it('reads more people than a statement can have parameters', async () => {
  const accountIds = createAccountIds(SQLITE_MAX_PARAMETER_COUNT + 1);

  const people = await client.services.database.runQuery((reader) =>
    readContacts(reader, accountIds),
  );

  expect(people.length).toBe(accountIds.length);
});

it("follows a new contact's keys when unknown accounts fill the subscription", async () => {
  const contactId = 'f'.repeat(32);
  await client.executeSql(
    'INSERT INTO accounts (id, is_device_list_current) SELECT value, 1 FROM json_each(?)',
    [JSON.stringify(createAccountIds(MAX_PRESENCE_ACCOUNTS))],
  );

  await client.services.contacts.saveContact(contactId);

  expect((await listSubscribedAccountIds()).slice(0, 2)).toEqual([contactId, client.accountId]);
});
