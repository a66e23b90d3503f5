import { createStore } from 'zustand/vanilla';
import type {
  CallNotification,
  ChatNotification,
  NotificationAction,
  Notifications,
} from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export interface DisplayedNotifications {
  chats: ChatNotification[];
  call: CallNotification | null;
  newDeviceTitle?: string;
}

export class FakeNotifications implements Notifications {
  readonly store = createStore<DisplayedNotifications>(() => ({ chats: [], call: null }));
  private actionListener: ((action: NotificationAction) => void) | null = null;
  private launchActions: NotificationAction[] = [];

  pressAction(action: NotificationAction): void {
    if (this.actionListener) this.actionListener(action);
    else this.launchActions = [action];
  }

  showChatNotification(notification: ChatNotification): Promise<void> {
    return this.updateState({
      chats: [...this.listOtherChats(notification.conversationId), notification],
    });
  }

  cancelChatNotification(conversationId: string): Promise<void> {
    return this.updateState({ chats: this.listOtherChats(conversationId) });
  }

  showCallNotification(call: CallNotification): Promise<void> {
    return this.updateState({ call });
  }

  cancelCallNotification(): Promise<void> {
    return this.updateState({ call: null });
  }

  showNewDeviceNotification(newDeviceTitle: string): Promise<void> {
    return this.updateState({ newDeviceTitle });
  }

  cancelAllNotifications(): Promise<void> {
    return this.updateState({ chats: [], call: null, newDeviceTitle: undefined });
  }

  hasNotifications(): Promise<boolean> {
    const { chats, call, newDeviceTitle } = this.store.getState();
    return Promise.resolve(chats.length > 0 || call !== null || newDeviceTitle !== undefined);
  }

  onAction(listener: (action: NotificationAction) => void): Unsubscribe {
    this.actionListener = listener;
    this.launchActions.splice(0).forEach(listener);
    return () => {
      this.actionListener = null;
    };
  }

  private listOtherChats(conversationId: string): ChatNotification[] {
    return this.store.getState().chats.filter((chat) => chat.conversationId !== conversationId);
  }

  private updateState(changes: Partial<DisplayedNotifications>): Promise<void> {
    this.store.setState(changes);
    return Promise.resolve();
  }
}
