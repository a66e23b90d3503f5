// Turns the outbox's reports and the recipients' receipts into the status of a sent message.
import type { PayloadOf } from '@alcove/protocol';
import type { Transaction } from '../../database/database';
import type { Message } from '../../database/schema/messages';
import type { DeliveryProgress } from '../../delivery/delivery-progress';
import type { Outbox } from '../../delivery/outbox';
import { INTERNET_ROUTE, type TransportMode } from '../../delivery/route';
import type { LocalDevice } from '../../devices/local-device';
import { listVerifiedFingerprints } from '../../devices/trust';
import { readConversationRow } from './conversation-queries';
import { findOutgoingMessageById, updateMessage, type ChatMessage } from './message-rows';
import { canAdvanceStatus, UNSENT_STATUSES } from './message-status';

interface Dependencies {
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  outbox: Outbox;
}

export async function applyProgress(
  transaction: Transaction,
  dependencies: Dependencies,
  { payloadId, ...changes }: DeliveryProgress,
): Promise<void> {
  const message = await findOutgoingMessageById(
    transaction,
    dependencies.localDevice.accountId,
    payloadId,
  );
  if (message) await advanceMessage(transaction, dependencies, message, changes);
}

/** A receipt counts only for messages in a conversation that its sender is a member of. */
export async function applyReceipt(
  transaction: Transaction,
  dependencies: Dependencies,
  { status, payloadIds }: PayloadOf<'receipt'>,
  senderId: string,
): Promise<void> {
  const { localDevice } = dependencies;
  if (senderId === localDevice.accountId) return;
  for (const payloadId of payloadIds) {
    const message = await findOutgoingMessageById(transaction, localDevice.accountId, payloadId);
    if (!message || message.status === status) continue;
    const conversation = await readConversationRow(
      transaction,
      localDevice.accountId,
      message.conversationId,
    );
    if (conversation.memberIds.includes(senderId)) {
      await advanceMessage(transaction, dependencies, message, { status });
    }
  }
}

async function advanceMessage(
  transaction: Transaction,
  dependencies: Dependencies,
  message: ChatMessage,
  changes: Partial<Message> & Pick<Message, 'status'>,
): Promise<void> {
  if (!canAdvanceStatus(message.status, changes.status)) return;
  await updateMessage(transaction, message.sequence, changes);
  const hasJustLeft =
    UNSENT_STATUSES.includes(message.status) && !UNSENT_STATUSES.includes(changes.status);
  if (hasJustLeft) await copyToOwnDevices(transaction, dependencies, message);
}

async function copyToOwnDevices(
  transaction: Transaction,
  { getTransportMode, localDevice, outbox }: Dependencies,
  { id, sequence, conversationId, content, transport, createdAt }: ChatMessage,
): Promise<void> {
  if (transport === 'bluetooth' && getTransportMode() === 'bluetoothOnly') return;
  const verifiedFingerprints = await listVerifiedFingerprints(transaction, localDevice.accountId);
  const hasOtherConfirmedDevice = verifiedFingerprints.length > 1;
  if (!hasOtherConfirmedDevice) return;

  const { memberIds } = await readConversationRow(
    transaction,
    localDevice.accountId,
    conversationId,
  );
  await outbox.enqueuePayload(transaction, {
    messageSequence: sequence,
    to: { accountIds: [localDevice.accountId] },
    type: 'message',
    route: INTERNET_ROUTE,
    payload: { kind: 'sentCopy', messageId: id, memberIds, sentAt: createdAt, content },
  });
}
