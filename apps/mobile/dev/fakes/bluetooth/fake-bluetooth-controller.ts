import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { createNanoEvents } from 'nanoevents';
import type { RadioMedium, RadioSignal } from './radio-medium';

interface ControllerEvents {
  signal: (signal: RadioSignal) => void;
  powerChange: () => void;
  /** Emitted first, so a listener that ends the connection loses this packet. */
  beforePacket: (packet: Uint8Array) => void;
}

/** One phone's Bluetooth hardware, which the central and the peripheral fakes share. */
export class FakeBluetoothController {
  readonly events = createNanoEvents<ControllerEvents>();
  address: string = crypto.randomUUID();
  /** A connection uses the lower MTU of its two phones. */
  mtu = 517;
  isPoweredOn = true;
  /** The number of bytes that this phone sends before each of its next disconnections. */
  disconnectionSchedule: number[] = [];
  private isInRange = true;
  private readonly connectionIds = new Set<string>();
  private readonly sentPackets = new Map<string, Uint8Array[]>();

  constructor(private readonly medium: RadioMedium) {
    medium.onSignal((signal) => {
      const isReceived =
        signal.kind === 'disconnection'
          ? this.connectionIds.delete(signal.connectionId)
          : this.isReachable();
      if (isReceived) this.events.emit('signal', signal);
    });
    this.events.on('beforePacket', (packet) => this.advanceDisconnectionSchedule(packet.length));
  }

  isReachable(): boolean {
    return this.isPoweredOn && this.isInRange;
  }

  setPoweredOn(isPoweredOn: boolean): void {
    this.isPoweredOn = isPoweredOn;
    if (!isPoweredOn) this.dropConnections();
    this.events.emit('powerChange');
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.dropConnections();
  }

  addConnection(connectionId: string): void {
    this.connectionIds.add(connectionId);
    this.sentPackets.set(connectionId, []);
  }

  dropConnection(connectionId: string): void {
    if (!this.connectionIds.delete(connectionId)) return;
    const signal = { kind: 'disconnection', connectionId } as const;
    this.medium.sendSignal(signal);
    queueMicrotask(() => this.events.emit('signal', signal));
  }

  dropConnections(): void {
    this.connectionIds.forEach((connectionId) => this.dropConnection(connectionId));
  }

  hasConnection(connectionId: string): boolean {
    return this.connectionIds.has(connectionId);
  }

  countConnections(): number {
    return this.connectionIds.size;
  }

  sendSignal(signal: RadioSignal): void {
    if (this.isReachable()) this.medium.sendSignal(signal);
  }

  /** Rejects a value that the MTU cannot carry, and any on a connection that has ended. */
  sendPacket(signal: Extract<RadioSignal, { valueBase64: string }>, mtu: number): Promise<void> {
    const packet = base64.decode(signal.valueBase64);
    if (packet.length > Math.min(mtu - 3, 512)) {
      return Promise.reject(new Error(`${packet.length} bytes do not fit an MTU of ${mtu}`));
    }
    this.events.emit('beforePacket', packet);
    if (!this.hasConnection(signal.connectionId)) {
      return Promise.reject(new Error('device was disconnected'));
    }
    this.sentPackets.get(signal.connectionId)?.push(packet);
    this.sendSignal(signal);
    return Promise.resolve();
  }

  /** The bytes that this phone has sent on each connection. */
  readTraffic(): Uint8Array[] {
    return [...this.sentPackets.values()].map((packets) => concatBytes(...packets));
  }

  private advanceDisconnectionSchedule(byteCount: number): void {
    const remainingBytes = this.disconnectionSchedule.shift();
    if (remainingBytes === undefined) return;
    if (remainingBytes > byteCount) this.disconnectionSchedule.unshift(remainingBytes - byteCount);
    else this.dropConnections();
  }
}
