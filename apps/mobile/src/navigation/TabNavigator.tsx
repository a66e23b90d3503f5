import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { CallsScreen } from '../screens/calls/CallsScreen';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { maxFontScales, sizes, typography, useColors, useFontScale } from '../theme';
import type { TabParamList } from './routes';
import { useDeviceReview } from './use-device-review';
import { useNotificationNavigation } from './use-notification-navigation';
import { useShortcutNavigation } from './use-shortcut-links';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale(maxFontScales.fixedBox);
  const fontSize = typography.caption.fontSize * fontScale;
  const lineHeight = typography.caption.lineHeight * fontScale;
  // The tabs stay mounted at the bottom of the stack, so they handle requests from outside the app.
  useNotificationNavigation();
  useDeviceReview();
  useShortcutNavigation();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // The library's own scaling has no upper bound, and does not enlarge the bar.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // The library's default weight would select another face of the family.
        tabBarLabelStyle: [typography.caption, { fontWeight: 'normal', fontSize, lineHeight }],
        tabBarStyle: {
          height: sizes.tabBarIconArea + lineHeight + insets.bottom,
          borderTopWidth: sizes.border,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen name="Chats" component={ChatsScreen} options={createTabOptions(MessageSquare)} />
      <Tab.Screen name="Calls" component={CallsScreen} options={createTabOptions(Phone)} />
      <Tab.Screen name="Contacts" component={ContactsScreen} options={createTabOptions(Users)} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(SlidersHorizontal)}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'accentText' : 'textSecondary'} />
    ),
  };
}
