import type { ReactElement } from 'react';
import type { PermissionName } from '../../../src/platform/permissions';
import type { DeviceControls } from '../device-controls';
import { Checkbox } from './Checkbox';

const PERMISSION_NAMES: PermissionName[] = [
  'bluetooth',
  'camera',
  'contacts',
  'location',
  'microphone',
  'notifications',
];

/** A checked permission is granted when the app requests it. */
export function PermissionControl({ controls }: { controls: DeviceControls }): ReactElement {
  return (
    <details>
      <summary>Permissions</summary>
      <div className="row">
        {PERMISSION_NAMES.map((name) => (
          <Checkbox
            key={name}
            label={name}
            defaultChecked={controls.getPermission(name) !== 'blocked'}
            onChange={(isAllowed) =>
              void controls.setPermission(name, isAllowed ? 'granted' : 'blocked')
            }
          />
        ))}
      </div>
    </details>
  );
}
