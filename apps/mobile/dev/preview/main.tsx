import './connectivity';
import { App } from '../../src/App';
import { createLifecycle } from '../../src/application/lifecycle';
import { createDevServerClient } from './dev-server-client';
import { createDeviceControls } from './device-controls';
import { readDeviceOptions } from './device-options';
import { createPageRoot } from './page-root';
import { createPreviewAdapters } from './preview-adapters';

const options = readDeviceOptions();
const adapters = createPreviewAdapters(options);
const lifecycle = createLifecycle(adapters);
const root = createPageRoot();
window.deviceControls = createDeviceControls(options, adapters, lifecycle);

async function launchApp(): Promise<void> {
  // The API's clock may have been advanced earlier. Without the API, the app starts in real time.
  const devServer = createDevServerClient(options.serverUrl);
  adapters.clock.advanceTime(await devServer.fetchClockOffsetMs().catch(() => 0));
  root.render(<App lifecycle={lifecycle} adapters={adapters} />);
  await lifecycle.startApp();
}

async function closeApp(): Promise<void> {
  root.render(<p>Device {options.name} is now open in another tab.</p>);
  await lifecycle.dispose();
}

// Two pages of one device would overwrite each other's database. Each holds a lock until a newer
// page steals it, which rejects the request.
navigator.locks
  .request(options.name, { steal: true }, () => new Promise(() => undefined))
  .catch(closeApp);

void launchApp();
