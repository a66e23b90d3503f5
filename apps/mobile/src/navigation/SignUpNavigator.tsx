import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeScreen } from '../screens/sign-up/CodeScreen';
import { PhoneNumberScreen } from '../screens/sign-up/PhoneNumberScreen';
import { WelcomeScreen } from '../screens/sign-up/WelcomeScreen';
import type { SignUpParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useShortcutRefusal } from './use-shortcut-links';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<SignUpParamList>();

export function SignUpNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  useShortcutRefusal();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
