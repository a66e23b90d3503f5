import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnDeviceList } from '../../features/own-devices/own-device-queries';
import { spacing } from '../../theme';
import { OwnKeyCode } from './OwnKeyCode';
import { UnconfirmedDeviceCard } from './UnconfirmedDeviceCard';

/** Each unconfirmed device, and the code by which those devices confirm this one. */
export function DeviceReview({ devices }: { devices: OwnDeviceList }): ReactElement {
  return (
    <View style={styles.list}>
      {devices.unconfirmed.map((device) => (
        <UnconfirmedDeviceCard key={device.id} device={device} />
      ))}
      {devices.activeCount > 1 && <OwnKeyCode digits={devices.local.numericFingerprint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
