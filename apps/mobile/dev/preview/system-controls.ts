import type { NotificationAction } from '../../src/platform/notifications';
import type { DisplayedNotifications } from '../fakes/fake-notifications';
import type { FakeSystemAdapters } from '../fakes/fake-system-adapters';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export interface SystemControls {
  setLocked: (isLocked: boolean) => void;
  triggerIncomingCall: () => void;
  triggerMessage: () => void;
  getNotifications: () => DisplayedNotifications;
  /** For the panel only: a listener is not serializable. */
  onNotificationsChange: (listener: () => void) => Unsubscribe;
  pressNotificationAction: (action: NotificationAction) => void;
  listAssistantContactNames: () => string[];
  openLink: (link: string) => void;
}

export function createSystemControls(adapters: FakeSystemAdapters): SystemControls {
  const { assistantShortcuts, localNotifications, lockScreen, push } = adapters;
  return {
    setLocked: (isLocked) => lockScreen.setLocked(isLocked),
    triggerIncomingCall: () => push.triggerIncomingCall(),
    triggerMessage: () => push.triggerMessage(),
    getNotifications: localNotifications.store.getState,
    onNotificationsChange: localNotifications.store.subscribe,
    pressNotificationAction: (action) => localNotifications.pressAction(action),
    listAssistantContactNames: () =>
      assistantShortcuts.contacts.map(({ displayName }) => displayName),
    openLink: (link) => assistantShortcuts.openLink(link),
  };
}
