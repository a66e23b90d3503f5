import { describe, expect, it } from 'vitest';
import { FakeAppState } from '../../dev/fakes/fake-app-state';
import { FakeNotifyKit } from '../../dev/fakes/fake-notify-kit';
import { FakePermissions } from '../../dev/fakes/fake-permissions';
import type { OperatingSystem } from '../platform/device-info';
import { createForegroundService } from './foreground-service';

// The values of android.content.pm.ServiceInfo.
const LOCATION_TYPE = 8;
const MICROPHONE_TYPE = 128;
const REMOTE_MESSAGING_TYPE = 512;

function createFixture(operatingSystem: OperatingSystem = 'android') {
  const library = new FakeNotifyKit();
  const appState = new FakeAppState();
  const permissions = new FakePermissions();
  permissions.setStatus('microphone', 'granted');
  permissions.setStatus('location', 'granted');
  const service = createForegroundService({ library, operatingSystem, appState, permissions });
  const getServiceTypes = () =>
    library.notifications.flatMap(({ android }) => android?.foregroundServiceTypes);
  return { library, appState, service, getServiceTypes };
}

describe('createForegroundService', () => {
  it('runs concurrent tasks in one service', async () => {
    const { library, service, getServiceTypes } = createFixture();

    await Promise.all([service.startTask('connection'), service.startTask('microphone')]);

    expect(library.notifications).toMatchObject([{ title: 'Call in progress' }]);
    expect(getServiceTypes()).toEqual([MICROPHONE_TYPE, REMOTE_MESSAGING_TYPE]);
  });

  it('keeps the other tasks running when one stops in the background', async () => {
    const { library, appState, service, getServiceTypes } = createFixture();
    await service.startTask('location');
    await service.startTask('microphone');
    appState.setStatus('background');

    await service.stopTask('microphone');

    expect(getServiceTypes()).toEqual([LOCATION_TYPE]);
    expect(library.isHeadlessTaskRunning).toBe(true);
  });

  it('stops the service and its headless task after the last task', async () => {
    const { library, service } = createFixture();
    await service.startTask('connection');

    await service.stopTask('connection');

    expect(library.notifications).toEqual([]);
    expect(library.isHeadlessTaskRunning).toBe(false);
  });

  it('stops a task whose start is still in flight', async () => {
    const { library, service } = createFixture();

    await Promise.all([service.startTask('microphone'), service.stopTask('microphone')]);

    expect(library.notifications).toEqual([]);
  });

  it('starts only the connection type in the background', async () => {
    const { appState, service, getServiceTypes } = createFixture();
    appState.setStatus('background');

    await Promise.all([service.startTask('connection'), service.startTask('location')]);

    expect(getServiceTypes()).toEqual([REMOTE_MESSAGING_TYPE]);
  });

  it('starts a deferred task when the app becomes active', async () => {
    const { appState, service, getServiceTypes } = createFixture();
    appState.setStatus('background');
    await service.startTask('location');

    appState.setStatus('active');

    await expect.poll(getServiceTypes).toEqual([LOCATION_TYPE]);
  });

  it('rejects a task whose permission is not granted', async () => {
    const { library, service } = createFixture();

    await expect(service.startTask('camera')).rejects.toThrow('requires the camera permission');
    expect(library.notifications).toEqual([]);
  });

  it('displays no notification on iOS', async () => {
    const { library, service } = createFixture('ios');

    await service.startTask('connection');

    expect(library.notifications).toEqual([]);
  });
});
