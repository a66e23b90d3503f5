import {
  createBluetoothService,
  type BluetoothService,
} from '../features/bluetooth/bluetooth-service';
import { createCallService, type CallService } from '../features/calls/call-service';
import {
  createContactMatchingService,
  type ContactMatchingService,
} from '../features/contacts/contact-matching-service';
import { createContactService, type ContactService } from '../features/contacts/contact-service';
import { createLocationService, type LocationService } from '../features/location/location-service';
import {
  createConversationService,
  type ConversationService,
} from '../features/messaging/conversation-service';
import {
  createMessagingService,
  type MessagingService,
} from '../features/messaging/messaging-service';
import {
  createNotificationService,
  type NotificationService,
} from '../features/notifications/notification-service';
import {
  createOwnDeviceService,
  type OwnDeviceService,
} from '../features/own-devices/own-device-service';
import { createProfileService, type ProfileService } from '../features/profile/profile-service';
import {
  createShortcutService,
  type ShortcutService,
} from '../features/shortcuts/shortcut-service';
import {
  createVerificationService,
  type VerificationService,
} from '../features/verification/verification-service';
import {
  createVoiceVerificationService,
  type VoiceVerificationService,
} from '../features/voice-verification/voice-verification-service';
import { createAttachmentServices, type AttachmentServices } from './attachment-services';
import type { AccountContext, CoreServices } from './core-services';

export interface FeatureServices extends AttachmentServices {
  bluetooth: BluetoothService;
  contacts: ContactService;
  contactMatching: ContactMatchingService;
  ownDevices: OwnDeviceService;
  verification: VerificationService;
  profile: ProfileService;
  conversations: ConversationService;
  messaging: MessagingService;
  calls: CallService;
  location: LocationService;
  notifications: NotificationService;
  shortcuts: ShortcutService;
  voiceVerification: VoiceVerificationService;
}

export function createFeatureServices(context: AccountContext & CoreServices): FeatureServices {
  const bluetooth = createBluetoothService(context);
  const contacts = createContactService(context);
  const profile = createProfileService(context);
  const conversations = createConversationService(context);
  const messaging = createMessagingService({ ...context, conversations, profile });
  const notifications = createNotificationService(context);
  const voiceVerification = createVoiceVerificationService(context);
  const calls = createCallService({
    ...context,
    conversations,
    notifications,
    profile,
    voiceVerification,
  });
  return {
    bluetooth,
    contacts,
    profile,
    conversations,
    messaging,
    notifications,
    contactMatching: createContactMatchingService(context),
    ownDevices: createOwnDeviceService({ ...context, notifications }),
    verification: createVerificationService({
      ...context,
      conversations,
      isNearby: bluetooth.transport.isReachable,
    }),
    location: createLocationService({ ...context, messaging }),
    shortcuts: createShortcutService(context),
    voiceVerification,
    calls,
    ...createAttachmentServices({ ...context, calls, messaging, profile }),
  };
}
