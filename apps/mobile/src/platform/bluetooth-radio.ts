import type { LinkRole } from '@alcove/crypto';
import type { Unsubscribe } from './unsubscribe';

export type BluetoothPowerState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** An unauthenticated GATT connection. Packets arrive in order, or the connection closes. */
export interface BluetoothConnection {
  /** This phone's role. */
  readonly role: LinkRole;
  /** 20 to 512. */
  readonly maxPacketBytes: number;
  /** Resolves when either side or the radio has ended the connection. */
  readonly closed: Promise<void>;
  /** Wait for one call before the next. */
  sendPacket: (packet: Uint8Array) => Promise<void>;
  onPacket: (listener: (packet: Uint8Array) => void) => void;
  closeConnection: () => void;
}

export interface ScanHandlers {
  /** Called repeatedly for each phone in range. A phone changes its address from time to time. */
  onAdvertisement: (address: string) => void;
  /** The scan has stopped. */
  onError: (error: unknown) => void;
}

export interface AdvertisingHandlers {
  onConnection: (connection: BluetoothConnection) => void;
  /** Advertising did not start. */
  onError: (error: unknown) => void;
}

/** Bluetooth Low Energy. On iOS any of these calls can show the permission prompt. */
export interface BluetoothRadio {
  /** Reports the current state asynchronously, and then each change. */
  watchPowerState: (listener: (state: BluetoothPowerState) => void) => Unsubscribe;
  startScan: (handlers: ScanHandlers) => Unsubscribe;
  connectToPeripheral: (address: string) => Promise<BluetoothConnection>;
  /** Stopping also closes the connections that it accepted. */
  startAdvertising: (handlers: AdvertisingHandlers) => Unsubscribe;
}
