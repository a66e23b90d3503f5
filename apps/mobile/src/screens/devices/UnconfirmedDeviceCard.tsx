import { MINUTE_MS } from '@alcove/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DigitGroups } from '../../components/DigitGroups';
import { NoticeCard } from '../../components/NoticeCard';
import type { OwnDevice } from '../../features/own-devices/own-device-queries';
import { useServices } from '../../store/account-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useCurrentTime } from '../../store/use-current-time';
import { describeUnconfirmedDevice, getUnconfirmedTitle } from './device-text';
import { RemoveDeviceConfirmation } from './RemoveDeviceConfirmation';

export function UnconfirmedDeviceCard({ device }: { device: OwnDevice }): ReactElement {
  const now = useCurrentTime(MINUTE_MS);
  const hourCycle = useHourCycle();
  const [confirmDevice] = useAsyncAction(useServices().ownDevices.confirmDevice);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  return (
    <NoticeCard
      tone={device.isNewer ? 'danger' : 'accent'}
      title={getUnconfirmedTitle(device)}
      message={describeUnconfirmedDevice(device, now, hourCycle)}
    >
      <DigitGroups label="The other device’s key code" digits={device.numericFingerprint} />
      <ButtonRow>
        <Button variant="danger" label="Remove" onPress={() => setIsRemovalOpen(true)} />
        <Button label="Codes match" onPress={() => confirmDevice(device.fingerprint)} />
      </ButtonRow>
      {isRemovalOpen && (
        <RemoveDeviceConfirmation device={device} onClose={() => setIsRemovalOpen(false)} />
      )}
    </NoticeCard>
  );
}
