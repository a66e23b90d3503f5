import { describe, expect, it } from 'vitest';
import { FakeKeychain } from '../../dev/fakes/fake-keychain';
import { FaultInjector } from '../../dev/fakes/fault-injector';
import { KeystoreLockedError } from '../platform/keystore';
import { createKeystore } from './keystore';

const ENTRY = Uint8Array.of(0, 255, 7);

describe('createKeystore', () => {
  it('reads back the bytes that it wrote', async () => {
    const keystore = createKeystore(new FakeKeychain('ios'));

    await keystore.writeEntry(ENTRY);

    expect(await keystore.readEntry()).toEqual(ENTRY);
  });

  it('binds the entry to this device, without synchronization or a prompt', async () => {
    const keychain = new FakeKeychain('ios');

    await createKeystore(keychain).writeEntry(ENTRY);

    expect(keychain.lastWriteOptions).toEqual({
      service: 'alcove.device-keys',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('reports a locked phone as KeystoreLockedError', async () => {
    const keychain = new FakeKeychain('ios');
    keychain.isLocked = true;

    await expect(createKeystore(keychain).readEntry()).rejects.toThrow(KeystoreLockedError);
  });

  it('does not let a deletion overtake a pending write', async () => {
    const faults = new FaultInjector();
    const keystore = createKeystore(new FakeKeychain('android', new Map(), faults));
    const pause = faults.pauseOperation(/keychain\.write/);

    const calls = Promise.all([keystore.writeEntry(ENTRY), keystore.deleteEntry()]);
    const resumeWrite = await pause;
    resumeWrite();
    await calls;

    expect(await keystore.readEntry()).toBeNull();
  });
});
