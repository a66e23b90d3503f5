import { useState, type ReactElement } from 'react';
import type { DeviceControls } from '../device-controls';
import type { DeviceOptions } from '../device-options';
import { DevicePanel } from './DevicePanel';

const OPERATING_SYSTEM_LABELS = { android: 'Android', ios: 'iPhone' };

export function DeviceFrame(options: DeviceOptions): ReactElement {
  const [controls, setControls] = useState<DeviceControls>();
  const [launchCount, setLaunchCount] = useState(1);
  const title = `Device ${options.name}`;
  const url = `device.html?${new URLSearchParams(options).toString()}`;

  function restartApp(): void {
    setControls(undefined);
    setLaunchCount(launchCount + 1);
  }

  return (
    <>
      <iframe
        key={launchCount}
        title={title}
        src={url}
        onLoad={(event) => setControls(event.currentTarget.contentWindow?.deviceControls)}
      />
      <section aria-label={title}>
        <h2>
          {title} · {OPERATING_SYSTEM_LABELS[options.operatingSystem]} <a href={url}>Open alone</a>
        </h2>
        {controls && <DevicePanel controls={controls} onRestart={restartApp} />}
      </section>
    </>
  );
}
