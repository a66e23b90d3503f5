import type { Event, InitialNotification, Notification } from 'react-native-notify-kit';
// The package's main module loads React Native; these two exported modules hold only its enums.
import { EventType } from 'react-native-notify-kit/dist/types/Notification.js';
import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
import type { NotifyKit } from '../../src/native/notify-kit';

export class FakeNotifyKit implements NotifyKit {
  readonly AndroidCategory = AndroidCategory;
  readonly AndroidForegroundServiceType = AndroidForegroundServiceType;
  readonly AndroidImportance = AndroidImportance;
  readonly AndroidVisibility = AndroidVisibility;
  readonly EventType = EventType;

  notifications: Notification[] = [];
  initialNotification: InitialNotification | null = null;
  isHeadlessTaskRunning = false;
  emitBackgroundEvent?: (event: Event) => Promise<void>;
  private runHeadlessTask?: (notification: Notification) => Promise<void>;

  readonly default: NotifyKit['default'] = {
    createChannel: ({ id }) => Promise.resolve(id),
    setNotificationCategories: () => Promise.resolve(),
    getInitialNotification: () => Promise.resolve(this.initialNotification),
    getDisplayedNotifications: () =>
      Promise.resolve(
        this.notifications.map((notification) => ({
          id: notification.id,
          notification,
          trigger: { type: 0, timestamp: 0 },
        })),
      ),
    displayNotification: async (notification) => {
      await this.removeNotifications(({ id }) => id === notification.id);
      this.notifications.push(notification);
      if (isServiceNotification(notification)) void this.startHeadlessTask(notification);
      return notification.id ?? '';
    },
    cancelDisplayedNotification: (notificationId) =>
      this.removeNotifications(({ id }) => id === notificationId),
    // Android does not cancel the notification of a running foreground service.
    cancelDisplayedNotifications: () =>
      this.removeNotifications((notification) => !isServiceNotification(notification)),
    stopForegroundService: () => this.removeNotifications(isServiceNotification),
    registerForegroundService: (runner) => {
      this.runHeadlessTask = runner;
    },
    onBackgroundEvent: (observer) => {
      this.emitBackgroundEvent = observer;
    },
    onForegroundEvent: () => () => undefined,
  };

  private async startHeadlessTask(notification: Notification): Promise<void> {
    if (this.isHeadlessTaskRunning) return;
    this.isHeadlessTaskRunning = true;
    await this.runHeadlessTask?.(notification);
    this.isHeadlessTaskRunning = false;
  }

  private removeNotifications(predicate: (notification: Notification) => boolean): Promise<void> {
    this.notifications = this.notifications.filter((notification) => !predicate(notification));
    return Promise.resolve();
  }
}

function isServiceNotification(notification: Notification): boolean {
  return notification.android?.asForegroundService === true;
}
