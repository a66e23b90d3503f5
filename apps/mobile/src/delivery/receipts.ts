import { MAX_RECEIPT_ID_COUNT } from '@alcove/protocol';
import { chunk } from 'es-toolkit/array';
import type { Transaction } from '../database/database';
import type { Outbox } from './outbox';
import type { TransportKind } from './transport';

interface Receipt {
  accountId: string;
  status: 'delivered' | 'read';
  payloadIds: string[];
  /** The transport that the payloads came over. */
  transport: TransportKind;
}

export async function enqueueReceipt(
  transaction: Transaction,
  outbox: Outbox,
  { accountId, status, payloadIds, transport }: Receipt,
): Promise<void> {
  for (const batch of chunk(payloadIds, MAX_RECEIPT_ID_COUNT)) {
    await outbox.enqueuePayload(transaction, {
      to: { accountIds: [accountId] },
      type: 'message',
      route: { transport },
      payload: { kind: 'receipt', status, payloadIds: batch },
    });
  }
}
