import type { ReactElement } from 'react';
import type { DeviceControls } from '../device-controls';
import { AssistantControl } from './AssistantControl';
import { Checkbox } from './Checkbox';
import { NotificationControl } from './NotificationControl';
import { PermissionControl } from './PermissionControl';
import { PositionControl } from './PositionControl';

interface DevicePanelProps {
  controls: DeviceControls;
  onRestart: () => void;
}

export function DevicePanel({ controls, onRestart }: DevicePanelProps): ReactElement {
  return (
    <>
      <div className="row">
        <Checkbox label="Online" defaultChecked onChange={controls.setOnline} />
        <Checkbox label="NFC" defaultChecked onChange={controls.setNfcEnabled} />
        <Checkbox
          label="In foreground"
          defaultChecked
          onChange={(isActive) => controls.setAppStatus(isActive ? 'active' : 'background')}
        />
      </div>
      <div className="row">
        <button onClick={onRestart}>Restart</button>
        <button onClick={() => void controls.uninstallApp().then(onRestart)}>Reinstall</button>
        <button onClick={() => void controls.setTheme('dark')}>Dark</button>
        <button onClick={() => void controls.setTheme('light')}>Light</button>
      </div>
      <div className="row">
        <Checkbox label="Bluetooth on" defaultChecked onChange={controls.setBluetoothOn} />
        <Checkbox
          label="In Bluetooth range"
          defaultChecked
          onChange={controls.setInBluetoothRange}
        />
      </div>
      <PermissionControl controls={controls} />
      <PositionControl controls={controls} />
      <NotificationControl controls={controls} />
      <AssistantControl controls={controls} />
    </>
  );
}
