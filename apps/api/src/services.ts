import type { RelayLimits } from '@alcove/protocol';
import type { KeyedHashes } from './auth/keyed-hashes';
import type { SmsGateway } from './auth/sms-gateway';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { BlobStorage } from './files/blob-storage';
import type { Logger } from './logging';
import type { RateLimiter } from './rate-limiter';

export interface TurnSettings {
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
}

/** The socket side of the relay, as the REST routes see it. */
export interface Realtime {
  /** Whether the device has a socket on this instance. */
  isConnected: (deviceId: string) => boolean;
  /** Updates the account's presence and closes the sockets of the devices whose tokens ended. */
  announceDeviceChange: (change: DeviceChange) => void;
}

export interface DeviceChange {
  accountId: string;
  signedOutDeviceIds: string[];
}

interface AllServices {
  database: Database;
  clock: Clock;
  logger: Logger;
  limits: RelayLimits;
  hashes: KeyedHashes;
  rateLimiter: RateLimiter;
  smsGateway: SmsGateway;
  blobStorage: BlobStorage;
  fileQuotaBytes: number;
  turn: TurnSettings | null;
  realtime: Realtime;
}

/** The services that one function uses, such as `Services<'database' | 'clock'>`. */
export type Services<Name extends keyof AllServices> = Pick<AllServices, Name>;
