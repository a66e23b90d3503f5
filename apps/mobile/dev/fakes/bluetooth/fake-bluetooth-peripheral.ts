import { createNanoEvents } from 'nanoevents';
import type { PeripheralModule } from '../../../src/native/bluetooth/peripheral';
import type {
  ConnectionOpenEvent,
  PacketEvent,
} from '../../../src/native/specs/NativeBluetoothPeripheral';
import type { FakeBluetoothController } from './fake-bluetooth-controller';
import type { RadioSignal } from './radio-medium';

/** Real time: the hardware advertises whatever the app's clock does. */
const ADVERTISING_INTERVAL_MS = 20;

interface PeripheralEvents {
  connectionOpen: (event: ConnectionOpenEvent) => void;
  packet: (event: PacketEvent) => void;
  connectionClose: (connectionId: string) => void;
}

/** Imitates the app's `BluetoothPeripheral` native module. */
export class FakeBluetoothPeripheral implements PeripheralModule {
  /** Some Android phones can only be a central. */
  canAdvertise = true;
  private readonly events = createNanoEvents<PeripheralEvents>();
  private readonly mtuByConnectionId = new Map<string, number>();
  private service: { writeUuid: string; notifyUuid: string } | undefined;
  private advertisingTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly controller: FakeBluetoothController) {
    controller.events.on('signal', (signal) => this.handleSignal(signal));
  }

  isAdvertising(): boolean {
    return this.service !== undefined;
  }

  startAdvertising(serviceUuid: string, writeUuid: string, notifyUuid: string): Promise<void> {
    if (!this.canAdvertise) return Promise.reject(new Error('advertising is not supported'));
    this.service = { writeUuid, notifyUuid };
    this.advertisingTimer = setInterval(() => {
      const { address, mtu } = this.controller;
      this.controller.sendSignal({ kind: 'advertisement', address, serviceUuid, mtu });
    }, ADVERTISING_INTERVAL_MS);
    return Promise.resolve();
  }

  stopAdvertising(): void {
    clearInterval(this.advertisingTimer);
    this.service = undefined;
    this.mtuByConnectionId.clear();
  }

  sendPacket(connectionId: string, valueBase64: string): Promise<void> {
    const mtu = this.mtuByConnectionId.get(connectionId);
    if (!mtu) return Promise.reject(new Error(`connection ${connectionId} is closed`));
    return this.controller.sendPacket({ kind: 'notification', connectionId, valueBase64 }, mtu);
  }

  /** As on a phone, the central notices only at its next write. */
  closeConnection(connectionId: string): void {
    if (this.mtuByConnectionId.delete(connectionId))
      this.events.emit('connectionClose', connectionId);
  }

  onConnectionOpen: PeripheralModule['onConnectionOpen'] = (listener) => ({
    remove: this.events.on('connectionOpen', listener),
  });

  onPacket: PeripheralModule['onPacket'] = (listener) => ({
    remove: this.events.on('packet', listener),
  });

  onConnectionClose: PeripheralModule['onConnectionClose'] = (listener) => ({
    remove: this.events.on('connectionClose', listener),
  });

  private handleSignal(signal: RadioSignal): void {
    if (signal.kind === 'subscription' && signal.address === this.controller.address) {
      this.acceptSubscription(signal);
    } else if (signal.kind === 'write' && this.controller.hasConnection(signal.connectionId)) {
      this.acceptWrite(signal);
    } else if (signal.kind === 'disconnection') {
      this.closeConnection(signal.connectionId);
    }
  }

  private acceptSubscription({
    connectionId,
    uuid,
    mtu,
  }: RadioSignal & { kind: 'subscription' }): void {
    this.controller.addConnection(connectionId);
    if (uuid === this.service?.notifyUuid) {
      this.mtuByConnectionId.set(connectionId, mtu);
      this.events.emit('connectionOpen', { connectionId, mtu });
    } else {
      this.controller.dropConnection(connectionId);
    }
  }

  private acceptWrite({ connectionId, uuid, valueBase64 }: RadioSignal & { kind: 'write' }): void {
    if (uuid === this.service?.writeUuid && this.mtuByConnectionId.has(connectionId)) {
      this.events.emit('packet', { connectionId, packetBase64: valueBase64 });
    } else {
      this.controller.dropConnection(connectionId);
    }
  }
}
