import type { Position } from '@alcove/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { isPermissionGranted } from '../../platform/permissions';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useIsAppActive } from '../../store/use-is-app-active';
import { usePermissionStatus } from '../../store/use-permission-status';

export type PositionState =
  { status: 'located'; position: Position } | { status: 'locating' | 'denied' | 'unavailable' };

/** Requests the location permission on mount, then follows the position while the app is active. */
export function useCurrentPosition(): PositionState {
  const { geolocation } = useAdapters();
  const isAppActive = useIsAppActive();
  const [permissionStatus, requestPermission] = usePermissionStatus('location');
  const [startRequest, isRequesting] = useAsyncAction(requestPermission);
  const [position, setPosition] = useState<Position | null>();
  const isGranted = permissionStatus !== undefined && isPermissionGranted(permissionStatus);

  const onMount = useEffectEvent(startRequest);
  useEffect(() => onMount(), []);

  useEffect(() => {
    if (!isGranted || !isAppActive) return undefined;
    const stopWatch = geolocation.watchPosition(setPosition);
    return () => {
      stopWatch();
      setPosition(undefined);
    };
  }, [geolocation, isAppActive, isGranted]);

  if (!isGranted) return { status: isRequesting || !permissionStatus ? 'locating' : 'denied' };
  if (position) return { status: 'located', position };
  return { status: position === null ? 'unavailable' : 'locating' };
}
