import { useStore } from 'zustand';
import type { TransportKind } from '../../delivery/transport';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useSettings } from '../../store/app-context';

/** The transport that a text sent to `conversation` now would arrive over. */
export function useConversationTransport({ members }: Conversation): TransportKind {
  const { transportMode } = useSettings();
  const isNearby = useStore(useServices().bluetooth.store, ({ nearbyAccountIds }) =>
    members.some(({ accountId }) => nearbyAccountIds.includes(accountId)),
  );
  return isNearby || transportMode === 'bluetoothOnly' ? 'bluetooth' : 'internet';
}
