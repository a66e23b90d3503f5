import type { ChatKey } from '@alcove/crypto';
import { MAX_LINK_SIGNAL_BATCH_SIZE, type LinkSignal } from '@alcove/protocol';
import { chunk } from 'es-toolkit/array';
import type { Database, Transaction } from '../../../database/database';
import type { Outbox } from '../../../delivery/outbox';
import type { CancelTimer, Clock } from '../../../platform/clock';
import { storeChatKey } from '../../../sessions/chat-keys';
import { enqueueCallPayload } from '../enqueue-call-payload';

/** How long a candidate waits for more candidates, or for another signal to travel with. */
const CANDIDATE_DELAY_MS = 150;

/** `chatKey` is stored in the transaction that queues `signal`. */
export type SendSignal = (signal: LinkSignal, chatKey?: ChatKey) => void;

export interface SignalSenderDependencies {
  clock: Clock;
  database: Database;
  outbox: Outbox;
}

interface SignalSenderOptions {
  callId: string;
  deviceId: string;
  onError: (error: unknown) => void;
}

/**
 * Every envelope costs several commits and a round trip, so signals that arise together, such as
 * a description and its ICE candidates, share one.
 */
export function createSignalSender(
  { clock, database, outbox }: SignalSenderDependencies,
  { callId, deviceId, onError }: SignalSenderOptions,
): SendSignal {
  const unsentSignals: LinkSignal[] = [];
  const unstoredKeys: ChatKey[] = [];
  let cancelTimer: CancelTimer | undefined;

  async function writeBatch(transaction: Transaction): Promise<void> {
    const batches = chunk(unsentSignals.splice(0), MAX_LINK_SIGNAL_BATCH_SIZE);
    for (const chatKey of unstoredKeys.splice(0)) {
      await storeChatKey(transaction, deviceId, chatKey, clock.getTime());
    }
    for (const signals of batches) {
      const payload = { kind: 'callLink', callId, signals } as const;
      await enqueueCallPayload(transaction, outbox, { deviceId }, payload);
    }
  }

  function flushSignals(): void {
    cancelTimer?.();
    clock
      .yieldToEventLoop()
      .then(() => database.runTransaction(writeBatch))
      .catch(onError);
  }

  return (signal, chatKey) => {
    if (chatKey) unstoredKeys.push(chatKey);
    unsentSignals.push(signal);
    if (signal.kind !== 'candidate') {
      flushSignals();
    } else if (unsentSignals.length === 1) {
      cancelTimer = clock.startTimer(CANDIDATE_DELAY_MS, flushSignals);
    }
  };
}
