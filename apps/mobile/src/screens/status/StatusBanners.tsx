import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useServices } from '../../store/account-context';
import { BluetoothProblemBanner } from '../bluetooth/BluetoothProblemBanner';
import { UnconfirmedDeviceBanner } from '../devices/UnconfirmedDeviceBanner';
import { LiveShareBanner } from '../location/LiveShareBanner';

/** App-wide conditions, shown below the header of every tab and chat. */
export function StatusBanners({ conversationId }: { conversationId?: string }): ReactElement {
  const { connection, database } = useServices();
  const isOffline = useStore(connection.store, ({ status }) => status === 'disconnected');
  const { isWriteFailing } = useStore(database.store);
  return (
    <>
      <UnconfirmedDeviceBanner />
      <LiveShareBanner conversationId={conversationId} />
      <BluetoothProblemBanner />
      {isOffline && (
        <Banner
          icon={WifiOff}
          message="No connection"
          action={{ label: 'Reconnect', onPress: connection.openConnection }}
        />
      )}
      {isWriteFailing && (
        <Banner
          icon={HardDrive}
          tone="danger"
          message="Alcove can’t save. Free up space on this phone to send and receive messages."
        />
      )}
    </>
  );
}
