import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import type { Device } from '../../database/schema/devices';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';

interface RemoveDeviceConfirmationProps {
  device: Device;
  onClose: () => void;
}

export function RemoveDeviceConfirmation({
  device,
  onClose,
}: RemoveDeviceConfirmationProps): ReactElement {
  const { ownDevices } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [removeDevice, isRemoving] = useAsyncAction(async () => {
    await ownDevices.removeDevice(device);
    onClose();
  }, setError);

  return (
    <Confirmation
      isVisible
      isDestructive
      title="Remove this device?"
      message="It will no longer receive your messages and calls. Messages that are already on it stay there."
      confirmLabel="Remove device"
      isPending={isRemoving}
      error={error}
      onConfirm={removeDevice}
      onCancel={onClose}
    />
  );
}
