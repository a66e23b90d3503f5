import type { CallPayload } from '@alcove/protocol';
import type { Transaction } from '../../database/database';
import type { Recipients } from '../../delivery/fan-out';
import type { Outbox } from '../../delivery/outbox';
import { INTERNET_ROUTE } from '../../delivery/route';

/** Calls use the internet in every transport mode. */
export function enqueueCallPayload(
  transaction: Transaction,
  outbox: Outbox,
  to: Recipients,
  payload: CallPayload,
): Promise<string> {
  return outbox.enqueuePayload(transaction, {
    // An invitation is queued under the call's id, so that it can be cancelled.
    id: payload.kind === 'callInvitation' ? payload.callId : undefined,
    to,
    type: payload.kind === 'missedCall' ? 'message' : 'call',
    route: INTERNET_ROUTE,
    payload,
  });
}
