import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useServices } from '../../store/account-context';
import { BluetoothProblemBanner } from '../bluetooth/BluetoothProblemBanner';
import { UnconfirmedDeviceBanner } from '../devices/UnconfirmedDeviceBanner';
import { LiveShareBanner } from '../location/LiveShareBanner';

interface StatusBannersProps {
  conversationId?: string;
  /** The screen's own banners. */
  children?: ReactNode;
}

/** App-wide conditions, shown below the header of every tab and chat. */
export function StatusBanners({ conversationId, children }: StatusBannersProps): ReactElement {
  const { connection, database } = useServices();
  const isOffline = useStore(connection.store, ({ status }) => status === 'disconnected');
  const { isWriteFailing } = useStore(database.store);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.banners}
    >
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Several banners in large text scroll, so that they cannot displace the screen's content.
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
});
