import { BLUETOOTH_DELIVERY_TIMEOUT_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import type { TransportMode } from '../../src/delivery/route';
import { setUpHarness } from '../harness';
import {
  addMutualContacts,
  deliverText,
  getContact,
  listMessages,
  listTexts,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import {
  countRelayRequests,
  createNearbyPair,
  leaveRangeAtPacket,
  linkClients,
  setTransportMode,
} from './nearby';

const harness = setUpHarness();

describe('a message that was queued offline before Bluetooth only was chosen', () => {
  async function queueBeforeModeChange() {
    const [sender, recipient] = await harness.createContactPair();
    await sender.goOffline();
    await sendText(sender, recipient, 'hello');
    await setTransportMode(sender, 'bluetoothOnly');
    return { sender, recipient };
  }

  it('goes over Bluetooth, ahead of later messages', async () => {
    const { sender, recipient } = await queueBeforeModeChange();
    await linkClients(sender, recipient);

    await deliverText(sender, recipient, 'later');

    expect(await listTexts(recipient, sender.accountId)).toEqual(['hello', 'later']);
  });

  it('asks before it uses the internet, and then takes the profile with it', async () => {
    const { sender, recipient } = await queueBeforeModeChange();
    await sender.goOnline();
    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);
    const { sequence } = await waitForStatus(sender, recipient.accountId, 'awaitingChoice');

    await sender.services.messaging.sendOverInternet(sequence);

    await waitForText(recipient, sender.accountId, 'hello');
    expect((await getContact(recipient, sender)).displayName).toBe('Test user');
  });
});

describe('Bluetooth only, after the timeout', () => {
  async function sendUntilPrompt() {
    const [sender, recipient] = await harness.createContactPair();
    await setTransportMode(sender, 'bluetoothOnly');
    const initialRequestCount = countRelayRequests(sender);
    await sendText(sender, recipient, 'hello');
    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);
    const { sequence } = await waitForStatus(sender, recipient.accountId, 'awaitingChoice');
    return { sender, recipient, sequence, initialRequestCount };
  }

  it('makes no request to the relay until the answer is Yes', async () => {
    const { sender, recipient, sequence, initialRequestCount } = await sendUntilPrompt();
    expect(countRelayRequests(sender)).toBe(initialRequestCount);

    await sender.services.messaging.sendOverInternet(sequence);

    expect(await waitForText(recipient, sender.accountId, 'hello')).toMatchObject({
      transport: 'internet',
    });
    expect(countRelayRequests(sender)).toBeGreaterThan(initialRequestCount);
  });

  it('asks again one timeout after Keep trying', async () => {
    const { sender, recipient, sequence, initialRequestCount } = await sendUntilPrompt();

    await sender.services.messaging.retryOverBluetooth(sequence);

    await waitForStatus(sender, recipient.accountId, 'queued');
    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);
    await waitForStatus(sender, recipient.accountId, 'awaitingChoice');
    expect(countRelayRequests(sender)).toBe(initialRequestCount);
  });

  it('keeps the order of messages after Keep trying', async () => {
    const { sender, recipient, sequence } = await sendUntilPrompt();
    await sendText(sender, recipient, 'later');

    await sender.services.messaging.retryOverBluetooth(sequence);

    await linkClients(sender, recipient);
    await waitForText(recipient, sender.accountId, 'later');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['hello', 'later']);
  });

  it('still asks after a restart, and delivers when the peer appears', async () => {
    const { sender, recipient } = await sendUntilPrompt();
    await sender.launchApp();
    expect(await listMessages(sender, recipient.accountId)).toMatchObject([
      { status: 'awaitingChoice' },
    ]);

    await linkClients(sender, recipient);

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listMessages(recipient, sender.accountId)).toMatchObject([
      { transport: 'bluetooth' },
    ]);
  });
});

describe('Prefer Bluetooth', () => {
  async function sendToAbsentPeer() {
    const [sender, recipient] = await harness.createContactPair();
    await setTransportMode(sender, 'preferBluetooth');
    await sendText(sender, recipient, 'hello');
    return [sender, recipient] as const;
  }

  it('asks first if the mode became Bluetooth only before the timeout', async () => {
    const [sender, recipient] = await sendToAbsentPeer();
    await setTransportMode(sender, 'bluetoothOnly');

    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

    expect(await waitForStatus(sender, recipient.accountId, 'awaitingChoice')).toMatchObject({
      transport: 'bluetooth',
    });
  });

  it('still delivers over Bluetooth after a timeout while offline', async () => {
    const [sender, recipient] = await sendToAbsentPeer();
    await sender.goOffline();
    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

    await linkClients(sender, recipient, 'preferBluetooth');

    expect(await waitForText(recipient, sender.accountId, 'hello')).toMatchObject({
      transport: 'bluetooth',
    });
  });

  it('uses the internet on reconnecting after a timeout while offline', async () => {
    const [sender, recipient] = await sendToAbsentPeer();
    await sender.goOffline();
    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

    await sender.goOnline();

    expect(await waitForStatus(sender, recipient.accountId, 'delivered')).toMatchObject({
      transport: 'internet',
    });
  });

  it('leaves one unread row when both transports deliver', async () => {
    const [sender, recipient] = await createNearbyPair(harness, 'preferBluetooth');
    // The message is committed, and its ack is lost.
    recipient.services.messaging.onMessageReceived(() => leaveRangeAtPacket(recipient, 0));
    await sendText(sender, recipient, 'hello');
    await waitForText(recipient, sender.accountId, 'hello');

    await harness.advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

    expect(await waitForStatus(sender, recipient.accountId, 'delivered')).toMatchObject({
      transport: 'internet',
    });
    expect(await listMessages(recipient, sender.accountId)).toMatchObject([
      { transport: 'bluetooth' },
    ]);
    expect(await recipient.services.conversations.watchConversations().getValue()).toMatchObject([
      { unreadCount: 1 },
    ]);
  });
});

describe('a receipt for a message from the internet', () => {
  it('returns over the internet, also in Bluetooth only mode', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await setTransportMode(recipient, 'bluetoothOnly');
    await deliverText(sender, recipient, 'hello');

    await recipient.services.messaging.markConversationRead(sender.accountId);

    expect(await waitForStatus(sender, recipient.accountId, 'read')).toMatchObject({
      transport: 'internet',
    });
  });
});

describe('the recipient’s other device, which is out of range', () => {
  it.each<[TransportMode, string[]]>([
    ['preferBluetooth', ['nearby', 'over the internet']],
    ['bluetoothOnly', ['over the internet']],
  ])('in %s mode receives %j', async (transportMode, expectedTexts) => {
    const [sender, recipient] = await Promise.all([
      harness.createTestClient(),
      harness.createTestClient(),
    ]);
    const otherDevice = await harness.createTestClient({ phoneE164: recipient.phoneE164 });
    await addMutualContacts(sender, recipient);
    await linkClients(sender, recipient, transportMode);

    await deliverText(sender, recipient, 'nearby');

    await setTransportMode(sender, 'internetOnly');
    await sendText(sender, recipient, 'over the internet');
    await waitForText(otherDevice, sender.accountId, 'over the internet');
    expect(await listTexts(otherDevice, sender.accountId)).toEqual(expectedTexts);
  });
});
