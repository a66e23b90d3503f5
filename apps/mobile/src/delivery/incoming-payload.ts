import type { Payload, PayloadOf } from '@alcove/protocol';
import type { Transaction } from '../database/database';
import type { Device } from '../database/schema/devices';
import type { TransportKind } from './transport';

/** What is known about a decrypted payload, apart from what it says. */
export interface PayloadContext {
  payloadId: string;
  /** Authenticated by the session. It may be retired or unverified. */
  sender: Device;
  transport: TransportKind;
  isCallProtected: boolean;
}

/**
 * Runs once for each payload, in the transaction that advances the ratchet. It only writes rows;
 * any other effect goes through `transaction.afterCommit`.
 */
export type PayloadHandler<Kind extends Payload['kind'] = Payload['kind']> = (
  transaction: Transaction,
  payload: PayloadOf<Kind>,
  context: PayloadContext,
) => Promise<void> | void;
