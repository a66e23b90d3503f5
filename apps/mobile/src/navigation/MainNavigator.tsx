import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PhotoScreen } from '../screens/attachments/PhotoScreen';
import { TransportScreen } from '../screens/bluetooth/TransportScreen';
import { NewGroupCallScreen } from '../screens/calls/NewGroupCallScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { AddContactScreen } from '../screens/contacts/AddContactScreen';
import { ContactDetailsScreen } from '../screens/contacts/ContactDetailsScreen';
import { DeviceReviewScreen } from '../screens/devices/DeviceReviewScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { LocationMapScreen } from '../screens/location/LocationMapScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { BlockedContactsScreen } from '../screens/settings/BlockedContactsScreen';
import { DiagnosticsScreen } from '../screens/settings/DiagnosticsScreen';
import { KeysScreen } from '../screens/settings/KeysScreen';
import { ShortcutRequestScreen } from '../screens/shortcuts/ShortcutRequestScreen';
import { ShortcutsScreen } from '../screens/shortcuts/ShortcutsScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { BrandLayout } from './BrandLayout';
import type { MainParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="LocationMap" component={LocationMapScreen} />
        <Stack.Screen name="AddContact" component={AddContactScreen} />
        <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} layout={BrandLayout} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeviceReview" component={DeviceReviewScreen} layout={BrandLayout} />
        <Stack.Screen name="NewGroupCall" component={NewGroupCallScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Keys" component={KeysScreen} />
        <Stack.Screen name="BlockedContacts" component={BlockedContactsScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Transport" component={TransportScreen} />
        <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
        <Stack.Screen name="ShortcutRequest" component={ShortcutRequestScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
