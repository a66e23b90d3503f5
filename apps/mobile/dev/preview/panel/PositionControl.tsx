import { useState, type ReactElement } from 'react';
import { INITIAL_POSITION } from '../../fakes/fake-geolocation-service';
import type { DeviceControls } from '../device-controls';
import { Checkbox } from './Checkbox';

const LATITUDE_DEGREES_PER_100_METERS = 0.0009;

export function PositionControl({ controls }: { controls: DeviceControls }): ReactElement {
  const [latitude, setLatitude] = useState(INITIAL_POSITION.latitude);

  function moveNorth(): void {
    const nextLatitude = latitude + LATITUDE_DEGREES_PER_100_METERS;
    setLatitude(nextLatitude);
    controls.setPosition({ ...INITIAL_POSITION, latitude: nextLatitude });
  }

  return (
    <details>
      <summary>Position</summary>
      <div className="row">
        <Checkbox label="Location on" defaultChecked onChange={controls.setLocationEnabled} />
        <button onClick={moveNorth}>Move 100 m north</button>
      </div>
    </details>
  );
}
