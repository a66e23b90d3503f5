import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import type { BluetoothStatus } from '../../features/bluetooth/bluetooth-status';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';

const PROBLEM_MESSAGES: Partial<Record<BluetoothStatus, string>> = {
  permissionDenied: 'Alcove isn’t allowed to use Bluetooth.',
  poweredOff: 'Bluetooth is off. Turn it on in your phone’s settings.',
  unsupported: 'This phone can’t send nearby messages. Choose Internet only in Settings.',
  scanFailed: 'Can’t look for phones nearby. Older Android phones need Location turned on.',
};

/** Why the chosen Bluetooth mode is not working. */
export function BluetoothProblemBanner(): ReactElement | null {
  const { bluetooth } = useServices();
  const { permissions } = useAdapters();
  const status = useStore(bluetooth.store, (state) => state.status);
  const [allowBluetooth] = useAsyncAction(async () => {
    if ((await bluetooth.requestPermission()) === 'blocked') await permissions.openSettings();
  });

  const message = PROBLEM_MESSAGES[status];
  if (!message) return null;
  const action =
    status === 'permissionDenied' ? { label: 'Allow', onPress: allowBluetooth } : undefined;
  return <Banner icon={BluetoothOff} message={message} action={action} />;
}
