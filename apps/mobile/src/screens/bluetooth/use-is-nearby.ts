import { useStore } from 'zustand';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';

/** Whether some member of `conversation` is reachable over Bluetooth. */
export function useIsNearby({ members }: Conversation): boolean {
  return useStore(useServices().bluetooth.store, ({ nearbyAccountIds }) =>
    members.some(({ accountId }) => nearbyAccountIds.includes(accountId)),
  );
}
