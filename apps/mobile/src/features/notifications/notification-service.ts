import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { recordFailure } from '../../diagnostics/record-failure';
import type { CallAction, NotificationAction } from '../../platform/notifications';
import { isPermissionGranted } from '../../platform/permissions';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { IncomingCallEvent, IncomingMessageEvent } from '../../platform/push-service';
import type { Unsubscribe } from '../../platform/unsubscribe';
import {
  decideCallNotification,
  decideChatNotification,
  type ScreenState,
} from './notification-policy';
import { subscribeToUnreadCounts } from './unread-counts';

const NEW_DEVICE_TITLE = 'A new device signed in with your number';

interface NotificationState {
  /** The conversation of a pressed notification, kept until the navigation can open it. */
  requestedConversationId: string | null;
}

export interface NotificationService {
  store: StoreApi<NotificationState>;
  /** Opens a chat from outside the navigator, as a pressed notification does. */
  requestConversation: (conversationId: string) => void;
  clearRequestedConversation: () => void;
  setVisibleConversation: (conversationId: string | null) => void;
  /** Ends what `PushService.reportIncomingCall` started. */
  dismissIncomingCall: () => void;
  reportNewDevice: () => void;
  onCallAction: (listener: (action: CallAction) => void) => Unsubscribe;
  dispose: () => Promise<void>;
}

interface Dependencies extends Pick<
  PlatformAdapters,
  'appState' | 'localNotifications' | 'lockScreen' | 'permissions' | 'push'
> {
  database: Database;
  diagnostics: Diagnostics;
  sessionToken: string;
}

export function createNotificationService(dependencies: Dependencies): NotificationService {
  const {
    appState,
    database,
    diagnostics,
    localNotifications,
    lockScreen,
    permissions,
    push,
    sessionToken,
  } = dependencies;
  const store = createStore<NotificationState>(() => ({ requestedConversationId: null }));
  const events = createNanoEvents<{ callAction: (action: CallAction) => void }>();
  const mutex = new Mutex();
  let visibleConversationId: string | null = null;
  let ringingCall: IncomingCallEvent | null = null;

  /** Operations run in order, so that a cancellation cannot overtake its notification. */
  function enqueueOperation(operation: () => Promise<void>): void {
    void recordFailure(diagnostics, 'notifications.updateDisplay', mutex.runExclusive(operation));
  }

  function enqueueIfPermitted(operation: () => Promise<void>): void {
    enqueueOperation(async () => {
      if (isPermissionGranted(await permissions.checkPermission('notifications')))
        await operation();
    });
  }

  function getScreenState(): ScreenState {
    return {
      appStatus: appState.getStatus(),
      isLocked: lockScreen.isLocked(),
      visibleConversationId,
    };
  }

  function handleMessage(event: IncomingMessageEvent): void {
    const notification = decideChatNotification(event, getScreenState());
    if (notification)
      enqueueIfPermitted(() => localNotifications.showChatNotification(notification));
  }

  function updateCallNotification(call: IncomingCallEvent | null): void {
    const isFirstAlert = call !== ringingCall;
    ringingCall = call;
    const notification = call && decideCallNotification(call, getScreenState(), isFirstAlert);
    if (notification)
      enqueueIfPermitted(() => localNotifications.showCallNotification(notification));
    else enqueueOperation(() => localNotifications.cancelCallNotification());
  }

  function handleAction(action: NotificationAction): void {
    if (action.kind === 'openChat') {
      store.setState({ requestedConversationId: action.conversationId });
      return;
    }
    if (action.callId === ringingCall?.callId) updateCallNotification(null);
    events.emit('callAction', action);
  }

  const subscriptions = [
    push.onMessage(handleMessage),
    push.onIncomingCall(updateCallNotification),
    localNotifications.onAction(handleAction),
    appState.onStatusChange(() => {
      if (ringingCall) updateCallNotification(ringingCall);
    }),
    subscribeToUnreadCounts(database, {
      onUnreadAdded: (event) => push.reportMessage(event),
      onUnreadCleared: (conversationId) =>
        enqueueOperation(() => localNotifications.cancelChatNotification(conversationId)),
      onError: (error) => diagnostics.recordError('notifications.countUnreadMessages', error),
    }),
  ];
  enqueueOperation(() => push.register(sessionToken));

  return {
    store,
    requestConversation: (requestedConversationId) => store.setState({ requestedConversationId }),
    clearRequestedConversation: () => store.setState({ requestedConversationId: null }),
    setVisibleConversation(conversationId) {
      visibleConversationId = conversationId;
    },
    dismissIncomingCall: () => updateCallNotification(null),
    reportNewDevice() {
      if (appState.getStatus() === 'active') return;
      enqueueIfPermitted(() => localNotifications.showNewDeviceNotification(NEW_DEVICE_TITLE));
    },
    onCallAction: (listener) => events.on('callAction', listener),
    async dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      enqueueOperation(() => push.unregister());
      await mutex.waitForUnlock();
    },
  };
}
