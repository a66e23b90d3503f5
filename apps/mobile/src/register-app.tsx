import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createLifecycle } from './application/lifecycle';
import type { PlatformAdapters } from './platform/platform-adapters';

/** Starts the services at once: Android also runs the app without a screen. */
export function registerApp(adapters: PlatformAdapters): void {
  const lifecycle = createLifecycle(adapters);
  const startup = lifecycle.startApp();

  function Root(): ReactElement {
    return <App lifecycle={lifecycle} adapters={adapters} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  // BootReceiver.kt keeps the process running until this task resolves.
  AppRegistry.registerHeadlessTask('Startup', () => () => startup);
}
