import type { ReactElement } from 'react';
import { SettingsRow } from '../../components/Row';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { usePermissionStatus } from '../../store/use-permission-status';

export function NotificationsRow(): ReactElement {
  const { permissions } = useAdapters();
  const [status, requestPermission] = usePermissionStatus('notifications');
  const [changePermission] = useAsyncAction(async () => {
    const wasPrompted = status === 'denied' && (await requestPermission()) !== 'blocked';
    if (!wasPrompted) await permissions.openSettings();
  });
  const subtitle =
    status === 'granted'
      ? 'On · no names on the lock screen'
      : 'Off · you may miss calls and messages';

  return (
    <SettingsRow title="Notifications" subtitle={status && subtitle} onPress={changePermission} />
  );
}
