import {
  messages as messageTable,
  type Message,
  type MessageStatus,
} from '../../src/database/schema/messages';
import type { TransportMode } from '../../src/delivery/route';
import type { BadgeState } from '../../src/devices/badge-state';
import type { Contact } from '../../src/features/contacts/contact-queries';
import type { TestClient } from './test-client';
import { waitUntil } from './wait-until';

const MAX_LISTED_MESSAGE_COUNT = 10_000;

/** Makes two clients each other's contacts, with current device lists. */
export async function addMutualContacts(first: TestClient, second: TestClient): Promise<void> {
  await first.services.contacts.addContactByNumber(second.phoneE164);
  await second.services.contacts.addContactByNumber(first.phoneE164);
  await waitForBadge(first, second, 'pending');
  await waitForBadge(second, first, 'pending');
}

/** Changes the setting only. The radio also needs its permission. */
export function selectTransportMode(
  client: TestClient,
  transportMode: TransportMode,
): Promise<void> {
  return client.lifecycle.settings.updateSettings({ transportMode, bluetoothConsent: true });
}

/** Stores the result of verifying `devices`, which belong to one account, on `client`. */
export async function markVerified(
  client: TestClient,
  ...devices: [TestClient, ...TestClient[]]
): Promise<void> {
  const fingerprints = devices.map(({ keys }) => keys.identity.fingerprint);
  await client.services.database.runTransaction((transaction) =>
    client.services.devices.verifyFingerprints(transaction, devices[0].accountId, fingerprints),
  );
}

export function getContact(client: TestClient, peer: TestClient): Promise<Contact> {
  return client.services.contacts.watchContact(peer.accountId).getValue();
}

export async function waitForBadge(
  client: TestClient,
  peer: TestClient,
  badgeState: BadgeState,
): Promise<void> {
  await waitUntil(async () => (await getContact(client, peer)).badgeState === badgeState);
}

export function sendText(sender: TestClient, recipient: TestClient, text: string): Promise<void> {
  return sender.services.messaging.sendText(recipient.accountId, text);
}

/** Sends `text` and waits for its delivery receipt. */
export async function deliverText(
  sender: TestClient,
  recipient: TestClient,
  text: string,
): Promise<void> {
  await sendText(sender, recipient, text);
  await waitForStatus(sender, recipient.accountId, 'delivered');
}

export async function listMessages(client: TestClient, conversationId: string): Promise<Message[]> {
  const query = client.services.messaging.watchMessages(conversationId, MAX_LISTED_MESSAGE_COUNT);
  return (await query.getValue()).messages;
}

function extractTexts(messages: Message[]): string[] {
  return messages.flatMap(({ content }) => (content.kind === 'text' ? content.text : []));
}

export async function listTexts(client: TestClient, conversationId: string): Promise<string[]> {
  return extractTexts(await listMessages(client, conversationId));
}

/** The texts of every conversation, in order of arrival. */
export async function listAllTexts({ services }: TestClient): Promise<string[]> {
  const messages = await services.database.runQuery((reader) =>
    reader.select().from(messageTable).orderBy(messageTable.sequence),
  );
  return extractTexts(messages);
}

export async function listNotices(client: TestClient, conversationId: string): Promise<string[]> {
  const messages = await listMessages(client, conversationId);
  return messages.flatMap(({ content }) => (content.kind === 'notice' ? content.notice : []));
}

export function waitForText(
  client: TestClient,
  conversationId: string,
  text: string,
): Promise<Message> {
  return waitUntil(async () => {
    const messages = await listMessages(client, conversationId);
    return messages.find(({ content }) => content.kind === 'text' && content.text === text);
  });
}

/** Waits until the latest outgoing message of the conversation has `status`. */
export function waitForStatus(
  client: TestClient,
  conversationId: string,
  status: MessageStatus,
): Promise<Message> {
  return waitUntil(async () => {
    const messages = await listMessages(client, conversationId);
    const message = messages.filter(({ direction }) => direction === 'outgoing').at(-1);
    return message?.status === status && message;
  });
}
