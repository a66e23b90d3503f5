import { MINUTE_MS } from '@alcove/protocol';
import type { ReactElement, ReactNode } from 'react';
import { SettingsRow } from '../../components/Row';
import type { Device } from '../../database/schema/devices';
import { useCurrentTime } from '../../store/use-current-time';
import { describeActivity, getDeviceTitle } from './device-text';

interface DeviceRowProps {
  device: Device;
  trailing?: ReactNode;
}

export function DeviceRow({ device, trailing }: DeviceRowProps): ReactElement {
  const now = useCurrentTime(MINUTE_MS);
  return (
    <SettingsRow
      title={getDeviceTitle(device)}
      titleColor={device.status === 'retired' ? 'textSecondary' : 'textPrimary'}
      subtitle={describeActivity(device, now)}
      trailing={trailing}
    />
  );
}
