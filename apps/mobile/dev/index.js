import '../src/native/polyfills';
import { DevSettings } from 'react-native';
import { Config } from 'react-native-config';
import { createNativeAdapters } from '../src/native';
import { registerApp } from '../src/register-app';
import { DIRECT_CONNECTION_POLICY } from './direct-connection-policy';
import { FakePushService } from './fakes/fake-push-service';

const DEFAULT_SERVER_URL = 'http://localhost:3000';
/** Leaves time to lock the phone or to leave the app. */
const PUSH_DELAY_MS = 5_000;

const adapters = createNativeAdapters(Config.ALCOVE_SERVER_URL || DEFAULT_SERVER_URL);
const push = new FakePushService(adapters.foregroundService);

DevSettings.addMenuItem('Push an incoming call in 5 s', () => {
  adapters.clock.startTimer(PUSH_DELAY_MS, () => push.triggerIncomingCall());
});
DevSettings.addMenuItem('Push a message in 5 s', () => {
  adapters.clock.startTimer(PUSH_DELAY_MS, () => push.triggerMessage());
});

registerApp({ ...adapters, push, connectionPolicy: DIRECT_CONNECTION_POLICY });
