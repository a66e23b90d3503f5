import { afterEach, expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeAdapters } from '../../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../../dev/fakes/fake-phone-storage';
import { createLifecycle } from '../../application/lifecycle';
import type { SignedInState } from '../../application/lifecycle-state';
import { ToastProvider } from '../../components/ToastProvider';
import { createCallStore } from '../../features/calls/call-store';
import { createCall, type CallSetup } from '../../features/calls/machine/call';
import { AccountContext } from '../../store/account-context';
import { AppContext } from '../../store/app-context';
import { CallLayer } from './CallLayer';

const LOCAL = { accountId: 'local', deviceId: 'local-phone' };
const SETUP: CallSetup = {
  callId: 'call',
  type: 'voice',
  memberIds: ['local', 'peer'],
  startedAt: 0,
  conversationId: 'peer',
  caller: LOCAL,
  local: LOCAL,
  hasCallerKeyChanged: false,
};
const storage = new FakePhoneStorage('android');

afterEach(() => {
  jest.restoreAllMocks();
  storage.dispose();
});

function renderCall(leaveCall: () => void): void {
  const adapters = createFakeAdapters({ serverUrl: 'https://relay.invalid', storage });
  const store = createCallStore();
  store.setState({ call: createCall(SETUP, 'joined', Infinity) });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <AppContext value={{ adapters, lifecycle: createLifecycle(adapters) }}>
        <AccountContext value={{ services: { calls: { store, leaveCall } } } as SignedInState}>
          <KeyboardProvider>
            <ToastProvider>
              <CallLayer>
                <Text>Chats</Text>
              </CallLayer>
            </ToastProvider>
          </KeyboardProvider>
        </AccountContext>
      </AppContext>
    </SafeAreaInsetsContext>,
  );
}

it("keeps the call on Android's Back, with a bar that returns to it", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const leaveCall = jest.fn();
  renderCall(leaveCall);
  expect(screen.queryByText('Chats')).toBeNull();

  act(() => {
    for (const [, listener] of addBackListener.mock.calls)
      listener({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.getByText('Chats')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Return to call/ })).toBeOnTheScreen();
  expect(leaveCall).not.toHaveBeenCalled();
});
