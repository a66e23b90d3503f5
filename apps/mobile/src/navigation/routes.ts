import type { Position } from '@alcove/protocol';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ShortcutRequest } from '../features/shortcuts/shortcut-link';

export type SignUpParamList = {
  Welcome: undefined;
  PhoneNumber: undefined;
  Code: { phoneE164: string };
};

export type TabParamList = {
  Chats: undefined;
  Calls: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A direct conversation's id is the contact's account id. */
  Chat: { conversationId: string };
  /** A live location moves on from `position`. */
  LocationMap: { messageSequence: number; position: Position; senderName: string };
  AddContact: undefined;
  ContactDetails: { accountId: string };
  Verification: { accountId: string };
  Devices: undefined;
  DeviceReview: undefined;
  Photo: { blobId: string; name: string; aspectRatio: number };
  NewGroupCall: undefined;
  EditProfile: undefined;
  Keys: undefined;
  BlockedContacts: undefined;
  Diagnostics: undefined;
  Transport: undefined;
  Shortcuts: undefined;
  ShortcutRequest: ShortcutRequest;
};

export type SignUpScreenProps<Route extends keyof SignUpParamList> = NativeStackScreenProps<
  SignUpParamList,
  Route
>;

export type MainScreenProps<Route extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Route
>;

/** The signed-in stack's navigation, for a tab or a component inside a screen. */
export function useMainNavigation(): NativeStackNavigationProp<MainParamList> {
  return useNavigation<NativeStackNavigationProp<MainParamList>>();
}
