import type { ReactElement } from 'react';
import { SettingsRow } from '../../components/Row';
import { useMainNavigation } from '../../navigation/routes';
import { useOwnDevices } from './use-own-devices';

export function DevicesSettingsRow(): ReactElement {
  const navigation = useMainNavigation();
  const devices = useOwnDevices();
  return (
    <SettingsRow
      title="Devices"
      subtitle={devices && `${devices.activeCount} active`}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
