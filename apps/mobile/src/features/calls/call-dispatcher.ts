import type { Database, Transaction } from '../../database/database';
import type { Outbox } from '../../delivery/outbox';
import { INTERNET_ROUTE } from '../../delivery/route';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { recordFailure } from '../../diagnostics/record-failure';
import type { CancelTimer } from '../../platform/clock';
import type { ProfileService } from '../profile/profile-service';
import { storeCallRecord, type RecordDependencies } from './call-records';
import type { CallStore } from './call-store';
import { enqueueCallPayload } from './enqueue-call-payload';
import { findNextDeadline, type Call } from './machine/call';
import { reduceCall, type CallEvent } from './machine/call-machine';
import type { CallEffect } from './machine/transition';

/** Runs the state machine: the only writer of the store's `call`. The state changes at once. */
export interface CallDispatcher {
  /** A failure to commit the event's effects is recorded in the diagnostics. */
  dispatchEvent: (event: CallEvent) => void;
  /** Resolves, once the effects are committed, with the ids of the payloads that they queued. */
  commitEvent: (event: CallEvent) => Promise<string[]>;
  /** Ignores all later events. */
  dispose: () => void;
}

export interface DispatcherDependencies extends RecordDependencies {
  database: Database;
  diagnostics: Diagnostics;
  outbox: Outbox;
  profile: Pick<ProfileService, 'shareProfile'>;
  store: CallStore;
}

export function createCallDispatcher(dependencies: DispatcherDependencies): CallDispatcher {
  const { clock, database, diagnostics, store } = dependencies;
  let cancelTimer: CancelTimer | undefined;
  let isDisposed = false;

  function commitEvent(event: CallEvent): Promise<string[]> {
    if (isDisposed) return Promise.resolve([]);
    const { call, effects } = reduceCall(store.getState().call, event, clock.getTime());
    // Both precede the store update, whose subscribers can dispatch the next event.
    const commit = commitEffects(effects);
    scheduleTimeout(call);
    store.setState({ call });
    return commit;
  }

  function dispatchEvent(event: CallEvent): void {
    void recordFailure(diagnostics, `call.${event.kind}`, commitEvent(event));
  }

  async function commitEffects(effects: CallEffect[]): Promise<string[]> {
    if (effects.length === 0) return [];
    return database.runTransaction((transaction) =>
      writeEffects(transaction, dependencies, effects),
    );
  }

  function scheduleTimeout(call: Call | null): void {
    cancelTimer?.();
    const deadline = call && findNextDeadline(call);
    if (deadline === null) return;
    cancelTimer = clock.startTimer(deadline - clock.getTime(), () =>
      dispatchEvent({ kind: 'timerFired' }),
    );
  }

  return {
    dispatchEvent,
    commitEvent,
    dispose() {
      isDisposed = true;
      cancelTimer?.();
    },
  };
}

async function writeEffects(
  transaction: Transaction,
  dependencies: DispatcherDependencies,
  effects: CallEffect[],
): Promise<string[]> {
  const { outbox, profile } = dependencies;
  const payloadIds: string[] = [];
  for (const effect of effects) {
    switch (effect.kind) {
      case 'sendPayload':
        payloadIds.push(await enqueueCallPayload(transaction, outbox, effect.to, effect.payload));
        break;
      case 'cancelInvitation':
        await outbox.cancelPayload(transaction, effect.callId);
        break;
      case 'shareProfile':
        await profile.shareProfile(transaction, effect.accountIds, INTERNET_ROUTE);
        break;
      case 'storeRecord':
        await storeCallRecord(transaction, dependencies, effect.setup, effect.record);
        break;
    }
  }
  return payloadIds;
}
