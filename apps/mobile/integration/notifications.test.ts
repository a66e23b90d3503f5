import { describe, expect, it, vi } from 'vitest';
import type { IncomingCallEvent } from '../src/platform/push-service';
import { setUpHarness, waitUntil, type TestClient } from './harness';
import { deliverText } from './harness/chat';

const harness = setUpHarness();
const CALL: IncomingCallEvent = { callId: 'c'.repeat(32), type: 'voice', callerName: 'Caller' };

function getNotifications(client: TestClient) {
  return client.adapters.localNotifications.store.getState();
}

function moveToBackground({ adapters }: TestClient): void {
  adapters.permissions.setStatus('notifications', 'granted');
  adapters.appState.setStatus('background');
}

async function createNotifiedPair(): Promise<[TestClient, TestClient]> {
  const [sender, recipient] = await harness.createContactPair();
  moveToBackground(recipient);
  await deliverText(sender, recipient, 'first');
  await waitUntil(() => getNotifications(recipient).chats.length > 0);
  return [sender, recipient];
}

async function createRingingClient(): Promise<TestClient> {
  const client = await harness.createTestClient();
  moveToBackground(client);
  client.adapters.push.reportIncomingCall(CALL);
  await waitUntil(() => getNotifications(client).call?.isFullScreen);
  return client;
}

describe('message notifications', () => {
  it('keeps one notification for a conversation, without sender or content', async () => {
    const [sender, recipient] = await createNotifiedPair();

    await deliverText(sender, recipient, 'second');

    await expect
      .poll(() => getNotifications(recipient).chats)
      .toEqual([{ conversationId: sender.accountId, title: '2 new messages' }]);
  });

  it('cancels the notification when the conversation is read', async () => {
    const [sender, recipient] = await createNotifiedPair();

    await recipient.services.messaging.markConversationRead(sender.accountId);

    await expect.poll(() => getNotifications(recipient).chats).toEqual([]);
  });

  it('does not announce an unread message again after a restart', async () => {
    const [sender, recipient] = await createNotifiedPair();

    await recipient.launchApp(({ permissions }) =>
      permissions.setStatus('notifications', 'granted'),
    );
    await deliverText(recipient, sender, 'reply');

    expect(getNotifications(recipient).chats).toEqual([]);
  });

  it('removes the notification at sign-out', async () => {
    const [, recipient] = await createNotifiedPair();

    await recipient.lifecycle.signOut();

    expect(getNotifications(recipient).chats).toEqual([]);
  });
});

describe('call notifications', () => {
  it.each<[string, (client: TestClient) => void]>([
    ['the ringing ends', ({ services }) => services.notifications.dismissIncomingCall()],
    ['the app becomes active', ({ adapters }) => adapters.appState.setStatus('active')],
  ])('cancels the notification when %s', async (_description, runStep) => {
    const client = await createRingingClient();

    runStep(client);

    await expect.poll(() => getNotifications(client).call).toBeNull();
  });

  it('does not reopen the app for a user who leaves it during the ringing', async () => {
    const client = await harness.createTestClient();
    client.adapters.push.reportIncomingCall(CALL);

    moveToBackground(client);

    await expect.poll(() => getNotifications(client).call).toMatchObject({ isFullScreen: false });
  });

  it('passes a pressed button to the listener', async () => {
    const client = await createRingingClient();
    const listener = vi.fn();
    client.services.notifications.onCallAction(listener);

    client.adapters.localNotifications.pressAction({ kind: 'declineCall', callId: CALL.callId });

    expect(listener).toHaveBeenCalledExactlyOnceWith({ kind: 'declineCall', callId: CALL.callId });
  });
});

describe('push registration', () => {
  it('holds the connection while an account is signed in', async () => {
    const client = await harness.createTestClient();

    expect(client.adapters.push.registeredToken).toBe(
      client.requireState('signedIn').account.sessionToken,
    );
    expect([...client.adapters.foregroundService.tasks]).toEqual(['connection']);
  });

  it('stops the foreground service at sign-out', async () => {
    const client = await harness.createTestClient();

    await client.lifecycle.signOut();

    expect([...client.adapters.foregroundService.tasks]).toEqual([]);
  });
});
