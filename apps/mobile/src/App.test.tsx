import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeAdapters, type FakeAdapters } from '../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../dev/fakes/fake-phone-storage';
import { App } from './App';
import { createLifecycle, type Lifecycle } from './application/lifecycle';

// No request is sent before the user asks for a code.
const UNUSED_SERVER_URL = 'https://relay.invalid';
const KEYS_CREATED_TEXT = 'Your keys were created on this phone';
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

let storage: FakePhoneStorage;
let adapters: FakeAdapters;
let lifecycle: Lifecycle;

beforeEach(() => {
  storage = new FakePhoneStorage('ios');
  adapters = createFakeAdapters({ serverUrl: UNUSED_SERVER_URL, storage });
  lifecycle = createLifecycle(adapters);
});

afterEach(async () => {
  await act(lifecycle.dispose);
  storage.dispose();
});

async function launchApp(): Promise<void> {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App lifecycle={lifecycle} adapters={adapters} />
    </SafeAreaInsetsContext>,
  );
  await act(lifecycle.startApp);
}

/** Leaves the app's files without their keystore entry, as on a restored phone. */
async function simulateRestoredPhone(): Promise<void> {
  const previousLifecycle = createLifecycle(adapters);
  await previousLifecycle.startApp();
  await previousLifecycle.dispose();
  storage.keychainItems.clear();
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('start-up', () => {
  it('says that the keys were created on first launch', async () => {
    await launchApp();

    expect(screen.getByText(KEYS_CREATED_TEXT)).toBeOnTheScreen();
  });

  it('does not say that the keys were created when the keystore rejects them', async () => {
    adapters.faults.failOperations(/keychain\.write/);

    await launchApp();

    expect(screen.getByRole('heading', { name: 'Your keys couldn’t be set up' })).toBeOnTheScreen();
    expect(screen.queryByText(KEYS_CREATED_TEXT)).toBeNull();
  });

  it('continues on "Try again" once the keystore works', async () => {
    adapters.faults.failOperations(/keychain\.write/);
    await launchApp();
    adapters.faults.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByText(KEYS_CREATED_TEXT)).toBeOnTheScreen();
  });

  it('asks for an unlock, and offers no erasure, while the keystore is locked', async () => {
    adapters.keychain.isLocked = true;

    await launchApp();

    expect(screen.getByRole('heading', { name: 'Unlock your phone' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Erase and start over' })).toBeNull();
  });
});

describe('unreadable keys', () => {
  beforeEach(simulateRestoredPhone);

  it('erases nothing before the confirmation', async () => {
    const expectedSnapshot = storage.takeSnapshot();
    await launchApp();

    await pressButton('Erase and start over');

    expect(storage.takeSnapshot()).toEqual(expectedSnapshot);
  });

  it('erases every file after the confirmation', async () => {
    await launchApp();
    await pressButton('Erase and start over');

    await pressButton('Erase everything');

    expect(
      await screen.findByRole('heading', { name: 'Erased from this phone' }),
    ).toBeOnTheScreen();
    expect(storage.readFiles().size).toBe(0);
  });
});

it('reports private keys that the wipe could not remove', async () => {
  await launchApp();
  adapters.faults.failOperations(/keychain\.delete/);

  await act(lifecycle.eraseDevice);

  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
    /Private keys.*Couldn’t be fully removed/,
  );
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('covers the screen when the app becomes inactive', async () => {
  await launchApp();

  act(() => adapters.appState.setStatus('inactive'));

  expect(screen.getByRole('img', { name: 'Alcove is hidden' })).toBeOnTheScreen();
});
