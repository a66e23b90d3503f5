// No peer is in Bluetooth range in these tests.
import {
  BLUETOOTH_DELIVERY_TIMEOUT_MS,
  HOUR_MS,
  LIVE_LOCATION_UPDATE_INTERVAL_MS,
} from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { INITIAL_POSITION } from '../../dev/fakes/fake-geolocation-service';
import { deliverText, listMessages, selectTransportMode } from '../harness/chat';
import {
  findLiveLocation,
  setUpLocationHarness,
  startLiveShare,
  waitForUpdate,
} from './live-share';

const { advanceTime, createContactPair } = setUpLocationHarness();

describe('a live share in Bluetooth only mode', () => {
  it('uses the internet if the user agreed at its start', async () => {
    const [sender, recipient] = await createContactPair();
    await selectTransportMode(sender, 'bluetoothOnly');

    await sender.services.location.startLiveShare({
      conversationId: recipient.accountId,
      durationMs: HOUR_MS,
      hasInternetConsent: true,
    });

    expect((await waitForUpdate(recipient, sender.accountId, 0)).position).toEqual(
      INITIAL_POSITION,
    );
  });

  it('neither uses the internet nor asks again if the user declined', async () => {
    const [sender, recipient] = await createContactPair();
    await selectTransportMode(sender, 'bluetoothOnly');
    await sender.services.location.startLiveShare({
      conversationId: recipient.accountId,
      durationMs: HOUR_MS,
    });

    await advanceTime(2 * BLUETOOTH_DELIVERY_TIMEOUT_MS);

    await deliverText(recipient, sender, 'its receipt is queued behind any internet payload');
    expect(await findLiveLocation(recipient, sender.accountId)).toBeNull();
    expect((await listMessages(sender, recipient.accountId))[0]).toMatchObject({
      status: 'queued',
    });
  });

  it('leaves the internet when the mode is chosen during the share', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    await selectTransportMode(sender, 'bluetoothOnly');

    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);

    await waitForUpdate(sender, recipient.accountId, 1);
    await deliverText(recipient, sender, 'its receipt is queued behind any internet payload');
    expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({ updateIndex: 0 });
  });
});

describe('a live share in Prefer Bluetooth mode', () => {
  it('moves to the internet after the Bluetooth timeout', async () => {
    const [sender, recipient] = await createContactPair();
    await selectTransportMode(sender, 'preferBluetooth');
    await sender.services.location.startLiveShare({
      conversationId: recipient.accountId,
      durationMs: HOUR_MS,
    });

    await advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

    expect((await waitForUpdate(recipient, sender.accountId, 2)).position).toEqual(
      INITIAL_POSITION,
    );
  });

  it('moves to the internet when the recipient leaves Bluetooth range', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    // The state of a share whose start message was delivered over Bluetooth.
    await selectTransportMode(sender, 'preferBluetooth');
    await sender.executeSql("UPDATE messages SET transport = 'bluetooth'");
    await sender.executeSql('UPDATE outgoing_shares SET has_bluetooth_failed = 0');
    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);
    await waitForUpdate(sender, recipient.accountId, 1);

    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);

    expect((await waitForUpdate(recipient, sender.accountId, 2)).position).toEqual(
      INITIAL_POSITION,
    );
  });
});
