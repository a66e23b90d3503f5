import type { Unsubscribe } from './unsubscribe';

export interface ChatNotification {
  conversationId: string;
  title: string;
}

export interface CallNotification {
  callId: string;
  title: string;
  /** Shown only where the system can keep it off the lock screen. */
  callerName: string | null;
  /** Opens the app on a locked or sleeping Android phone. */
  isFullScreen: boolean;
}

export interface CallAction {
  kind: 'acceptCall' | 'declineCall';
  callId: string;
}

export type NotificationAction = { kind: 'openChat'; conversationId: string } | CallAction;

/** Local notifications: one for each conversation, one for the ringing call, one for a new device. */
export interface Notifications {
  showChatNotification: (notification: ChatNotification) => Promise<void>;
  cancelChatNotification: (conversationId: string) => Promise<void>;
  showCallNotification: (notification: CallNotification) => Promise<void>;
  cancelCallNotification: () => Promise<void>;
  /** A press opens the app, where a banner leads to the device. */
  showNewDeviceNotification: (title: string) => Promise<void>;
  /** Also discards an action that no listener has received. */
  cancelAllNotifications: () => Promise<void>;
  hasNotifications: () => Promise<boolean>;
  /** The action that launched the app is kept for the listener. There is one listener at a time. */
  onAction: (listener: (action: NotificationAction) => void) => Unsubscribe;
}
