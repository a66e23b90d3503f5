import type { TransactionEvent } from '../database/transaction-event';
import type { TransportKind } from './transport';

export type DeliveryFailureReason = 'noActiveDevice' | 'expired' | 'rejected';

/** What happened to a payload at one of its recipient devices, or to the payload as a whole. */
export type DeliveryProgress = { payloadId: string } & (
  | { status: 'queued' | 'sent'; transport?: TransportKind }
  | { status: 'sending'; isCallProtected: boolean }
  | { status: 'delivered' | 'awaitingChoice' }
  /** No device is left that could still receive it. Another may have received it earlier. */
  | { status: 'failed'; failureReason: DeliveryFailureReason }
);

export type ReportProgress = TransactionEvent<DeliveryProgress>['emitEvent'];
