import type * as Library from 'react-native-notify-kit';

/** The part of the react-native-notify-kit module that the adapters use. */
export interface NotifyKit extends Pick<
  typeof Library,
  | 'AndroidCategory'
  | 'AndroidForegroundServiceType'
  | 'AndroidImportance'
  | 'AndroidVisibility'
  | 'EventType'
> {
  default: Pick<
    typeof Library.default,
    | 'cancelDisplayedNotification'
    | 'cancelDisplayedNotifications'
    | 'createChannel'
    | 'displayNotification'
    | 'getDisplayedNotifications'
    | 'getInitialNotification'
    | 'onBackgroundEvent'
    | 'onForegroundEvent'
    | 'registerForegroundService'
    | 'setNotificationCategories'
    | 'stopForegroundService'
  >;
}

export const FOREGROUND_SERVICE_NOTIFICATION_ID = 'foreground-service';

/** The name of a drawable in the Android project. */
export const NOTIFICATION_ICON = 'ic_notification';
