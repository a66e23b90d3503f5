import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@alcove/protocol';
import type { ReactElement } from 'react';
import type { DevServerClient } from '../dev-server-client';
import { listDeviceControls } from './list-device-controls';

const DURATIONS_MS = {
  '30 s': 30 * SECOND_MS,
  '10 min': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '31 days': 31 * DAY_MS,
};

export function TimeControl({ devServer }: { devServer: DevServerClient }): ReactElement {
  async function advanceTime(durationMs: number): Promise<void> {
    await devServer.advanceTime(durationMs);
    for (const controls of listDeviceControls()) controls.advanceTime(durationMs);
  }

  return (
    <div className="row">
      {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => void advanceTime(durationMs)}>
          {label}
        </button>
      ))}
    </div>
  );
}
