import { useMemo } from 'react';
import type { OwnDeviceList } from '../../features/own-devices/own-device-queries';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';

export function useOwnDevices(): OwnDeviceList | undefined {
  const { ownDevices } = useServices();
  return useLiveQuery(useMemo(() => ownDevices.watchDevices(), [ownDevices]));
}
