import { useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../platform/permissions';
import { useAdapters, useLifecycle } from './app-context';
import { useIsAppActive } from './use-is-app-active';

/** The status is `undefined` while loading, and is read again on return from the system settings. */
export function usePermissionStatus(
  name: PermissionName,
): [status: PermissionStatus | undefined, requestPermission: () => Promise<PermissionStatus>] {
  const { permissions } = useAdapters();
  const { diagnostics } = useLifecycle();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (!isAppActive) return;
    permissions.checkPermission(name).then(
      // On Android, a check reports a blocked permission as 'denied'.
      (result) =>
        setStatus((previous) =>
          previous === 'blocked' && result === 'denied' ? previous : result,
        ),
      (error: unknown) => diagnostics.recordError('screen.checkPermission', error),
    );
  }, [diagnostics, isAppActive, name, permissions]);

  async function requestPermission(): Promise<PermissionStatus> {
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  }

  return [status, requestPermission];
}
