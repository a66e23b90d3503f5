import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../components/formatting/dates';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Progress';
import { SettingsRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { OwnDevice, OwnDeviceList } from '../../features/own-devices/own-device-queries';
import { useAccount } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { spacing } from '../../theme';
import { DeviceRow } from './DeviceRow';
import { OwnKeyCode } from './OwnKeyCode';
import { RemoveDeviceConfirmation } from './RemoveDeviceConfirmation';
import { UnconfirmedDeviceCard } from './UnconfirmedDeviceCard';
import { useDeviceListRefresh } from './use-device-list-refresh';
import { useOwnDevices } from './use-own-devices';

export function DevicesScreen(): ReactElement {
  const devices = useOwnDevices();
  useDeviceListRefresh(useAccount().accountId);
  return (
    <Screen header={<Header title="Devices" />}>
      {devices ? <DeviceSections devices={devices} /> : <Spinner />}
    </Screen>
  );
}

function DeviceSections({ devices }: { devices: OwnDeviceList }): ReactElement {
  const { local, activeCount, confirmed, unconfirmed, retired } = devices;
  const { deviceInfo } = useAdapters();
  return (
    <>
      <SectionLabel>This phone</SectionLabel>
      <SettingsRow
        title={deviceInfo.getDeviceName()}
        subtitle={
          local.createdAt === undefined ? undefined : `Added ${formatDate(local.createdAt)}`
        }
      />

      <SectionLabel>Other devices</SectionLabel>
      {unconfirmed.map((device) => (
        <View key={device.id} style={styles.block}>
          <UnconfirmedDeviceCard device={device} />
        </View>
      ))}
      {confirmed.map((device) => (
        <RemovableDeviceRow key={device.id} device={device} />
      ))}
      {activeCount === 1 ? (
        <Text color="textSecondary" style={styles.block}>
          None. To add a phone, sign in there with your number.
        </Text>
      ) : (
        <View style={[styles.block, confirmed.length > 0 && styles.belowRow]}>
          <OwnKeyCode digits={local.numericFingerprint} />
        </View>
      )}

      {retired.length > 0 && <SectionLabel>Retired</SectionLabel>}
      {retired.map((device) => (
        <RemovableDeviceRow key={device.id} device={device} />
      ))}
    </>
  );
}

/** A device that retired through disuse becomes active when it connects, unless it is removed. */
function RemovableDeviceRow({ device }: { device: OwnDevice }): ReactElement {
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isRemovable = device.status === 'active' || device.removedAt === null;
  return (
    <>
      <DeviceRow
        device={device}
        trailing={
          isRemovable && (
            <TextLink label="Remove" color="danger" onPress={() => setIsRemovalOpen(true)} />
          )
        }
      />
      {isRemovalOpen && (
        <RemoveDeviceConfirmation device={device} onClose={() => setIsRemovalOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  belowRow: { paddingTop: spacing.lg },
});
