import nodeCrypto from 'node:crypto';
import { createCryptoPrimitives, deriveDiscoveryKey } from '@alcove/crypto';
import { createTestDevice } from '@alcove/crypto/dev/test-devices';
import { noop } from 'es-toolkit/function';
import { createNanoEvents } from 'nanoevents';
import { createDiagnostics } from '../../../src/diagnostics/diagnostics';
import { startDiscovery } from '../../../src/features/bluetooth/discovery';
import type { KnownPeers } from '../../../src/features/bluetooth/known-peers';
import { createLinkTable } from '../../../src/features/bluetooth/link-table';
import { FakeClock } from '../fake-clock';
import { createFakeBluetoothRadio } from './fake-bluetooth-radio';

const primitives = createCryptoPrimitives(nodeCrypto);

/** Discovery and links on a fake radio, without a database or a relay. */
export class TestPhone {
  readonly device = createTestDevice(primitives);
  readonly clock = new FakeClock();
  readonly radio = createFakeBluetoothRadio();
  readonly linkTable = createLinkTable();
  stopDiscovery = noop;
  private readonly events = createNanoEvents<{ peerAdded: () => void }>();
  private knownPeers: KnownPeers = new Map();

  addPeer({ device: { accountId, identity, publicKeys } }: TestPhone): void {
    const { deviceId } = identity;
    const discoveryKey = deriveDiscoveryKey(primitives, this.device.identity, publicKeys);
    this.knownPeers = new Map(this.knownPeers).set(deviceId, { accountId, deviceId, discoveryKey });
    this.events.emit('peerAdded');
  }

  startDiscovery(): void {
    this.stopDiscovery = startDiscovery(
      {
        bluetoothRadio: this.radio,
        clock: this.clock,
        crypto: primitives,
        diagnostics: createDiagnostics(this.clock),
        linkTable: this.linkTable,
        getKnownPeers: () => this.knownPeers,
        onPeerAdded: (listener) => this.events.on('peerAdded', listener),
        answerRequest: () => Promise.reject(new Error('a test phone answers no request')),
      },
      noop,
    );
  }

  /** This phone's role in each open link, sorted. */
  listLinkRoles = (): string[] =>
    this.linkTable.store
      .getState()
      .links.map(({ connection }) => connection.role)
      .sort();

  /** Resolves after this phone has handled an advertisement of `address`. */
  async waitForAdvertisement(address: string): Promise<void> {
    await new Promise<void>((resolve) => {
      this.radio.controller.events.on('signal', (signal) => {
        if (signal.kind === 'advertisement' && signal.address === address) resolve();
      });
    });
    // The fake radio completes a whole handshake in microtasks.
    await this.clock.yieldToEventLoop();
  }
}
