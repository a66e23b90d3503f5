import type { Event, InitialNotification } from 'react-native-notify-kit';
import type { OperatingSystem } from '../platform/device-info';
import type {
  CallNotification,
  ChatNotification,
  NotificationAction,
  Notifications,
} from '../platform/notifications';
import {
  FOREGROUND_SERVICE_NOTIFICATION_ID,
  NOTIFICATION_ICON,
  type NotifyKit,
} from './notify-kit';

const CALL_NOTIFICATION_ID = 'incoming-call';
const CALL_CATEGORY_ID = 'incoming-call';
/** Longer than any call rings. It removes the notification if the process dies first. */
const CALL_NOTIFICATION_TIMEOUT_MS = 60_000;

export function createNotifications(
  library: NotifyKit,
  operatingSystem: OperatingSystem,
): Notifications {
  const notifyKit = library.default;
  let actionListener: ((action: NotificationAction) => void) | null = null;
  let pendingAction: NotificationAction | null = null;

  function handlePress(press: Partial<InitialNotification> | null): void {
    const action = press && parseAction(press);
    if (!action) return;
    if (actionListener) actionListener(action);
    else pendingAction = action;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === library.EventType.PRESS || type === library.EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  // If this fails, the app opens on the chat list.
  notifyKit.getInitialNotification().then(handlePress, () => undefined);

  return {
    showChatNotification: (notification) => displayChatNotification(library, notification),
    cancelChatNotification: (conversationId) =>
      notifyKit.cancelDisplayedNotification(conversationId),
    // On iOS only the user decides what the lock screen shows.
    showCallNotification: (notification) =>
      displayCallNotification(
        library,
        operatingSystem === 'ios' ? { ...notification, callerName: null } : notification,
      ),
    cancelCallNotification: () => notifyKit.cancelDisplayedNotification(CALL_NOTIFICATION_ID),
    showNewDeviceNotification: (title) => displayNewDeviceNotification(library, title),

    cancelAllNotifications() {
      pendingAction = null;
      return notifyKit.cancelDisplayedNotifications();
    },

    async hasNotifications() {
      const notifications = await notifyKit.getDisplayedNotifications();
      return notifications.some(({ id }) => id !== FOREGROUND_SERVICE_NOTIFICATION_ID);
    },

    onAction(listener) {
      actionListener = listener;
      if (pendingAction) listener(pendingAction);
      pendingAction = null;
      return () => {
        if (actionListener === listener) actionListener = null;
      };
    },
  };
}

function parseAction({
  notification,
  pressAction,
}: Partial<InitialNotification>): NotificationAction | null {
  const { conversationId, callId } = notification?.data ?? {};
  const kind = pressAction?.id;
  if (typeof conversationId === 'string') return { kind: 'openChat', conversationId };
  if (typeof callId !== 'string') return null;
  return kind === 'acceptCall' || kind === 'declineCall' ? { kind, callId } : null;
}

async function displayChatNotification(
  library: NotifyKit,
  { conversationId, title }: ChatNotification,
): Promise<void> {
  const channelId = 'messages';
  await library.default.createChannel({
    id: channelId,
    name: 'Messages and missed calls',
    importance: library.AndroidImportance.HIGH,
    sound: 'default',
  });
  await library.default.displayNotification({
    id: conversationId,
    title,
    data: { conversationId },
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      category: library.AndroidCategory.MESSAGE,
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  });
}

async function displayNewDeviceNotification(library: NotifyKit, title: string): Promise<void> {
  const channelId = 'security';
  await library.default.createChannel({
    id: channelId,
    name: 'Security alerts',
    importance: library.AndroidImportance.HIGH,
    sound: 'default',
  });
  await library.default.displayNotification({
    id: 'new-device',
    title,
    android: { channelId, smallIcon: NOTIFICATION_ICON, showTimestamp: true },
    ios: { sound: 'default' },
  });
}

async function displayCallNotification(
  library: NotifyKit,
  { callId, title, callerName, isFullScreen }: CallNotification,
): Promise<void> {
  const { SECRET, PUBLIC } = library.AndroidVisibility;
  const channelId = 'calls';
  // The channel has no sound, because the call plays the ringtone.
  await library.default.createChannel({
    id: channelId,
    name: 'Incoming calls',
    importance: library.AndroidImportance.HIGH,
  });
  await library.default.setNotificationCategories([
    {
      id: CALL_CATEGORY_ID,
      actions: [
        { id: 'acceptCall', title: 'Accept', foreground: true },
        { id: 'declineCall', title: 'Decline', destructive: true },
      ],
    },
  ]);
  await library.default.displayNotification({
    id: CALL_NOTIFICATION_ID,
    title,
    ...(callerName !== null && { body: escapeHtml(callerName) }),
    data: { callId },
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      category: library.AndroidCategory.CALL,
      // PRIVATE would not hide the name: by default Android shows private content when locked.
      visibility: callerName === null ? PUBLIC : SECRET,
      autoCancel: false,
      ongoing: true,
      timeoutAfter: CALL_NOTIFICATION_TIMEOUT_MS,
      ...(isFullScreen && { fullScreenAction: { id: 'default' } }),
      actions: [
        { title: 'Decline', pressAction: { id: 'declineCall' } },
        { title: 'Accept', pressAction: { id: 'acceptCall', launchActivity: 'default' } },
      ],
    },
    ios: { categoryId: CALL_CATEGORY_ID, sound: 'default' },
  });
}

/** On Android the library renders notification text as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
