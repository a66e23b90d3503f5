import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useSettings } from '../../store/app-context';

/** Explains why a message to `conversation` would wait. */
export function OutOfRangeBanner({
  conversation: { members },
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { transportMode } = useSettings();
  const { status, nearbyAccountIds } = useStore(useServices().bluetooth.store);
  const absentCount = members.filter(
    ({ accountId }) => !nearbyAccountIds.includes(accountId),
  ).length;
  if (status !== 'running' || absentCount === 0) return null;

  const subject =
    members.length === 1 ? 'Not nearby.' : `${absentCount} of ${members.length} not nearby.`;
  const consequence =
    transportMode === 'bluetoothOnly'
      ? 'Messages wait until you’re in range.'
      : 'Messages use the internet after a minute.';
  return <Banner icon={BluetoothSearching} message={`${subject} ${consequence}`} />;
}
