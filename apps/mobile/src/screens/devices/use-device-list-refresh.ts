import { useEffect } from 'react';
import { recordFailure } from '../../diagnostics/record-failure';
import { useServices } from '../../store/account-context';
import { useLifecycle } from '../../store/app-context';

/** Fetches the account's device list on mount. If that fails, the stored list stays on screen. */
export function useDeviceListRefresh(accountId: string): void {
  const { devices } = useServices();
  const { diagnostics } = useLifecycle();
  useEffect(() => {
    void recordFailure(diagnostics, 'devices.fetchList', devices.refreshDeviceList(accountId));
  }, [accountId, devices, diagnostics]);
}
