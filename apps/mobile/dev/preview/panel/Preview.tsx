import { TEST_LOGIN_PHONES } from '@alcove/api/test-logins';
import { formatPhoneNumber } from '@alcove/protocol';
import { useMemo, type ReactElement } from 'react';
import { createDevServerClient } from '../dev-server-client';
import { DeviceFrame } from './DeviceFrame';
import { LastSmsCode } from './LastSmsCode';
import { listDeviceControls } from './list-device-controls';
import { TimeControl } from './TimeControl';

export function Preview({ serverUrl }: { serverUrl: string }): ReactElement {
  const devServer = useMemo(() => createDevServerClient(serverUrl), [serverUrl]);

  return (
    <main>
      <aside>
        <h1>Alcove preview</h1>
        <p className="note">Sign in on each phone with a different test login.</p>
        <h2>Last SMS code</h2>
        <LastSmsCode devServer={devServer} />
        <h2>Test logins</h2>
        <ul>
          {TEST_LOGIN_PHONES.map((phone) => (
            <li key={phone}>{formatPhoneNumber(phone)}</li>
          ))}
        </ul>
        <h2>NFC</h2>
        <button onClick={() => listDeviceControls().forEach((controls) => controls.tapNfc())}>
          Tap the phones together
        </button>
        <h2>Advance time</h2>
        <TimeControl devServer={devServer} />
      </aside>
      <DeviceFrame name="A" operatingSystem="android" serverUrl={serverUrl} />
      <DeviceFrame name="B" operatingSystem="ios" serverUrl={serverUrl} />
    </main>
  );
}
