import type { MessageStatus } from '../../database/schema/messages';

const RANK_BY_STATUS: Record<MessageStatus, number> = {
  queued: 0,
  sending: 0,
  awaitingChoice: 1,
  sent: 2,
  failed: 3,
  delivered: 4,
  read: 5,
};

/**
 * A message shows the furthest that it got with any recipient device. Reports from different
 * devices arrive in any order, so one from a slower device is ignored.
 */
export function canAdvanceStatus(status: MessageStatus, nextStatus: MessageStatus): boolean {
  return RANK_BY_STATUS[nextStatus] >= RANK_BY_STATUS[status];
}

export const UNSENT_STATUSES: MessageStatus[] = ['queued', 'sending', 'awaitingChoice', 'failed'];
