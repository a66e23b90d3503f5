import { describe, expect, it, vi } from 'vitest';
import { FakeNotifyKit } from '../../dev/fakes/fake-notify-kit';
import type { CallNotification } from '../platform/notifications';
import { createNotifications } from './notifications';

const CONVERSATION_ID = 'a'.repeat(32);
const CALL: CallNotification = {
  callId: 'c'.repeat(32),
  title: 'Incoming call',
  callerName: 'Caller',
  isFullScreen: true,
};

async function launchFromChatNotification() {
  const library = new FakeNotifyKit();
  library.initialNotification = {
    notification: { data: { conversationId: CONVERSATION_ID } },
    pressAction: { id: 'default' },
  };
  const notifications = createNotifications(library, 'android');
  await new Promise(setImmediate);
  return notifications;
}

describe('showCallNotification', () => {
  it('keeps a notification with a name off the Android lock screen', async () => {
    const library = new FakeNotifyKit();

    await createNotifications(library, 'android').showCallNotification(CALL);

    expect(library.notifications).toMatchObject([
      { body: 'Caller', android: { visibility: library.AndroidVisibility.SECRET } },
    ]);
  });

  it('opens the app over the Android lock screen', async () => {
    const library = new FakeNotifyKit();

    await createNotifications(library, 'android').showCallNotification({
      ...CALL,
      callerName: null,
    });

    expect(library.notifications[0]?.android).toMatchObject({
      fullScreenAction: { id: 'default' },
      visibility: library.AndroidVisibility.PUBLIC,
    });
  });

  it('omits the name on iOS', async () => {
    const library = new FakeNotifyKit();

    await createNotifications(library, 'ios').showCallNotification(CALL);

    expect(library.notifications).toHaveLength(1);
    expect(JSON.stringify(library.notifications)).not.toContain('Caller');
  });

  it('escapes markup in the name', async () => {
    const library = new FakeNotifyKit();

    await createNotifications(library, 'android').showCallNotification({
      ...CALL,
      callerName: '<b>R&D',
    });

    expect(library.notifications[0]?.body).toBe('&lt;b>R&amp;D');
  });
});

describe('onAction', () => {
  it.each([
    ['Accept', 'acceptCall'],
    ['Decline', 'declineCall'],
  ])('reports the %s button as %s', async (title, kind) => {
    const library = new FakeNotifyKit();
    const notifications = createNotifications(library, 'android');
    const listener = vi.fn();
    notifications.onAction(listener);
    await notifications.showCallNotification(CALL);
    const [notification] = library.notifications;
    const button = notification?.android?.actions?.find((action) => action.title === title);

    await library.emitBackgroundEvent?.({
      type: library.EventType.ACTION_PRESS,
      detail: { notification, pressAction: button?.pressAction },
    });

    expect(listener).toHaveBeenCalledExactlyOnceWith({ kind, callId: CALL.callId });
  });

  it('ignores a dismissed notification', async () => {
    const library = new FakeNotifyKit();
    const listener = vi.fn();
    createNotifications(library, 'android').onAction(listener);

    await library.emitBackgroundEvent?.({
      type: library.EventType.DISMISSED,
      detail: { notification: { data: { conversationId: CONVERSATION_ID } } },
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers the press that launched the app to a later listener', async () => {
    const notifications = await launchFromChatNotification();
    const listener = vi.fn();

    notifications.onAction(listener);

    expect(listener).toHaveBeenCalledExactlyOnceWith({
      kind: 'openChat',
      conversationId: CONVERSATION_ID,
    });
  });

  it('delivers no earlier press after cancelAllNotifications', async () => {
    const notifications = await launchFromChatNotification();
    await notifications.cancelAllNotifications();
    const listener = vi.fn();

    notifications.onAction(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
