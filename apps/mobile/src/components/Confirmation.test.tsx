import { afterAll, expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeAdapters } from '../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { createLifecycle } from '../application/lifecycle';
import { AppContext } from '../store/app-context';
import { CallScreenOpenContext } from '../store/call-layer-context';
import { Confirmation } from './Confirmation';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ANIMATION_TIMEOUT_MS = 1_000;
const MESSAGE = 'It is deleted from this phone.';

jest.useFakeTimers();

const storage = new FakePhoneStorage('ios');
const adapters = createFakeAdapters({ serverUrl: 'https://relay.invalid', storage });
const lifecycle = createLifecycle(adapters);

afterAll(async () => {
  await lifecycle.dispose();
  storage.dispose();
});

function VisibleConfirmation({ isCallScreenOpen }: { isCallScreenOpen: boolean }): ReactElement {
  return (
    <AppContext value={{ adapters, lifecycle }}>
      <SafeAreaInsetsContext value={INSETS}>
        <CallScreenOpenContext value={isCallScreenOpen}>
          <Confirmation
            isVisible
            title="Delete this message?"
            message={MESSAGE}
            confirmLabel="Delete"
            onConfirm={() => undefined}
            onCancel={() => undefined}
          />
        </CallScreenOpenContext>
      </SafeAreaInsetsContext>
    </AppContext>
  );
}

async function finishAnimations(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

it('closes when a call screen opens', async () => {
  render(<VisibleConfirmation isCallScreenOpen={false} />);
  await finishAnimations();

  screen.rerender(<VisibleConfirmation isCallScreenOpen />);
  await finishAnimations();

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('opens when the call screen closes', async () => {
  render(<VisibleConfirmation isCallScreenOpen />);

  screen.rerender(<VisibleConfirmation isCallScreenOpen={false} />);
  await finishAnimations();

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
