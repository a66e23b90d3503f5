import type { CallDescription, CallParticipant, CallPayload, PayloadOf } from '@alcove/protocol';
import type { Transaction } from '../../database/database';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import type { CallDispatcher } from './call-dispatcher';
import { hasUnacceptedKey, readCallMember } from './call-members';
import { findRecordSequence, storeCallRecord, type RecordDependencies } from './call-records';
import type { CallSetup } from './machine/call';
import type { CallEvent } from './machine/call-machine';
import { createRecord, getDescription } from './machine/transition';
import type { MediaController } from './media/media-controller';

interface Dependencies extends RecordDependencies {
  dispatcher: CallDispatcher;
  local: CallParticipant;
  media: Pick<MediaController, 'handleSignal'>;
}

export function createCallPayloadHandler(
  dependencies: Dependencies,
): PayloadHandler<CallPayload['kind']> {
  const { conversations, dispatcher, local, media } = dependencies;

  function dispatchAfterCommit(transaction: Transaction, event: CallEvent): void {
    transaction.afterCommit(() => dispatcher.dispatchEvent(event));
  }

  /** Returns null if the call already has a record, or its conversation does not permit it. */
  async function resolveNewCall(
    transaction: Transaction,
    description: CallDescription,
    caller: CallParticipant,
  ): Promise<CallSetup | null> {
    const conversation = await conversations.resolveConversation(
      transaction,
      description.memberIds,
      caller.accountId,
    );
    if (!conversation) return null;
    const setup = {
      ...getDescription(description),
      conversationId: conversation.id,
      caller,
      local,
      hasCallerKeyChanged: hasUnacceptedKey(await readCallMember(transaction, caller)),
    };
    return (await findRecordSequence(transaction, setup)) === undefined ? setup : null;
  }

  async function handleInvitation(
    transaction: Transaction,
    payload: PayloadOf<'callInvitation'>,
    sender: CallParticipant,
  ): Promise<void> {
    const setup = await resolveNewCall(transaction, payload, sender);
    if (setup) dispatchAfterCommit(transaction, { kind: 'invitationReceived', setup });
  }

  async function handleMissedCall(
    transaction: Transaction,
    payload: PayloadOf<'missedCall'>,
    sender: CallParticipant,
  ): Promise<void> {
    const { callId, reason } = payload;
    const setup = await resolveNewCall(transaction, payload, sender);
    if (!setup) return;
    await storeCallRecord(transaction, dependencies, setup, createRecord(setup, reason));
    dispatchAfterCommit(transaction, { kind: 'invitationEnded', callId, sender, reason });
  }

  return (transaction, payload, context) => {
    const sender = { accountId: context.sender.accountId, deviceId: context.sender.id };
    if (sender.accountId === local.accountId) return;

    switch (payload.kind) {
      case 'callInvitation':
        return handleInvitation(transaction, payload, sender);
      case 'missedCall':
        return handleMissedCall(transaction, payload, sender);
      case 'callMembership':
        dispatchAfterCommit(transaction, { ...payload, kind: 'signalReceived', sender });
        return;
      case 'callLink':
        transaction.afterCommit(() => media.handleSignal(sender, payload));
        return;
    }
  };
}
