import { NFC_TAP_TIMEOUT_MS, SAS_READY_INTERVAL_MS, SAS_USER_TIMEOUT_MS } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Outbox } from '../../src/delivery/outbox';
import { openVerificationChannel } from '../../src/features/verification/verification-channel';
import { setUpHarness, type TestClient } from '../harness';
import { getContact, waitForBadge } from '../harness/chat';
import {
  compareCodes,
  confirmCodes,
  getRun,
  getRunState,
  tapClients,
  verifyInPerson,
  waitForRunStatus,
} from './verification-steps';
import { waitForDelivery } from './wait-for-delivery';

const { createContactPair, createRegisteredClient, getServer } = setUpHarness();

describe('a finished run', () => {
  it('marks the contact as verified on both phones after the tap', async () => {
    const [first, second] = await createContactPair();

    await verifyInPerson(first, second);

    expect(await getContact(first, second)).toMatchObject({
      badgeState: 'verified',
      verifiedInPersonAt: first.clock.getTime(),
      pendingFirstCallGreen: true,
    });
    expect(await getContact(second, first)).toMatchObject({ badgeState: 'verified' });
  });

  it('needs the code alone when one phone has NFC turned off', async () => {
    const [first, second] = await createContactPair();
    second.adapters.nfc.manager.isTurnedOn = false;
    await confirmCodes(first, second);
    await waitForRunStatus([first, second], 'tapUnavailable');

    getRun(first).finishWithoutTap();

    await expect.poll(() => getContact(first, second)).toMatchObject({ badgeState: 'verified' });
  });

  it("covers the contact's confirmed devices and no others", async () => {
    const [user, contact] = await createContactPair();
    const confirmedDevice = await createRegisteredClient({ phoneE164: contact.phoneE164 });
    const unconfirmedDevice = await createRegisteredClient({ phoneE164: contact.phoneE164 });
    await contact.services.devices.refreshDeviceList(contact.accountId);
    await contact.services.ownDevices.confirmDevice(confirmedDevice.keys.identity.fingerprint);

    await verifyInPerson(user, contact);

    await waitForBadge(user, contact, 'keyChanged');
    const { devices } = await user.services.contacts.watchKeys(contact.accountId).getValue();
    expect(Object.fromEntries(devices.map(({ id, badgeState }) => [id, badgeState]))).toEqual({
      [contact.deviceId]: 'verified',
      [confirmedDevice.deviceId]: 'verified',
      [unconfirmedDevice.deviceId]: 'keyChanged',
    });
  });

  it('can follow a second attempt to tap', async () => {
    const clients = await createContactPair();
    await confirmCodes(...clients);
    await waitForRunStatus(clients, 'tapping');
    for (const { clock } of clients) clock.advanceTime(NFC_TAP_TIMEOUT_MS);

    for (const client of clients) getRun(client).retryTap();
    await tapClients(...clients);

    await expect.poll(() => getContact(...clients)).toMatchObject({ badgeState: 'verified' });
  });
});

describe('an unfinished run', () => {
  let first: TestClient;
  let second: TestClient;

  beforeAll(async () => {
    [first, second] = await createContactPair();
  });

  afterEach(async () => {
    for (const client of [first, second]) client.services.verification.stopRun();
    await waitForDelivery(getServer(), first, second);
  });

  it('shows the same six digits on both phones', async () => {
    await compareCodes(first, second);

    expect(getRunState(first)).toHaveProperty('digits', expect.stringMatching(/^\d{6}$/));
    expect(getRunState(second)).toEqual(getRunState(first));
  });

  it('finds a contact who opens the screen later', async () => {
    first.services.verification.startRun(second.accountId);
    await waitForDelivery(getServer(), first, second);

    second.services.verification.startRun(first.accountId);

    await expect.poll(() => getRunState(second).status).toBe('comparing');
  });

  it('repeats its announcement every 5 seconds', async () => {
    const countReceivedIds = async () =>
      (await second.executeSql('SELECT 1 FROM received_ids')).length;
    first.services.verification.startRun(second.accountId);
    await waitForDelivery(getServer(), first, second);
    const previousCount = await countReceivedIds();

    first.clock.advanceTime(SAS_READY_INTERVAL_MS);

    await expect.poll(countReceivedIds).toBeGreaterThan(previousCount);
  });

  it('fails on both phones when one user says that the codes differ', async () => {
    await compareCodes(first, second);

    getRun(first).confirmCodes();
    getRun(second).rejectCodes();

    await expect.poll(() => getRunState(first)).toEqual({ status: 'failed', reason: 'mismatch' });
    expect(await getContact(first, second)).toMatchObject({ badgeState: 'pending' });
    expect(await getContact(second, first)).toMatchObject({ badgeState: 'pending' });
  });

  it("cannot be finished on the contact's confirmation alone", async () => {
    await compareCodes(first, second);
    getRun(second).confirmCodes();
    await waitForDelivery(getServer(), first, second);

    getRun(first).finishWithoutTap();

    expect(getRunState(first)).toMatchObject({ status: 'comparing', isConfirmed: false });
  });

  it('stays failed when the contact starts another run', async () => {
    await compareCodes(first, second);
    getRun(first).rejectCodes();

    second.services.verification.startRun(first.accountId);
    await waitForDelivery(getServer(), first, second);

    expect(getRunState(first)).toEqual({ status: 'failed', reason: 'mismatch' });
  });

  it('keeps its code when the bound device announces another run', async () => {
    await compareCodes(first, second);
    const state = getRunState(first);
    await second.launchApp();

    second.services.verification.startRun(first.accountId);
    await waitForDelivery(getServer(), second, first);

    expect(getRunState(first)).toEqual(state);
    expect(getRunState(second)).toEqual({ status: 'waiting' });
  });

  it('ends when the contact leaves the screen', async () => {
    await compareCodes(first, second);

    second.services.verification.stopRun();

    await expect.poll(() => getRunState(first)).toEqual({ status: 'failed', reason: 'cancelled' });
  });

  it('offers the code alone only after 30 seconds without a tap', async () => {
    await confirmCodes(first, second);
    await waitForRunStatus([first], 'tapping');

    first.clock.advanceTime(NFC_TAP_TIMEOUT_MS - 1);
    getRun(first).finishWithoutTap();
    first.clock.advanceTime(1);

    expect(getRunState(first)).toEqual({ status: 'tapUnavailable', canRetry: true });
  });

  it('sends its steps over Bluetooth to a nearby device', async () => {
    const enqueuePayload = vi.fn<Outbox['enqueuePayload']>();
    const channel = openVerificationChannel(
      {
        ...first.adapters,
        database: first.services.database,
        diagnostics: first.lifecycle.diagnostics,
        isNearby: (deviceId) => deviceId === second.deviceId,
        outbox: { enqueuePayload },
      },
      second.accountId,
    );
    onTestFinished(channel.stopAnnouncing);

    await expect
      .poll(() => enqueuePayload.mock.lastCall?.[1].route)
      .toEqual({ transport: 'bluetooth' });
  });

  it('times out when the contact never opens the screen', () => {
    first.services.verification.startRun(second.accountId);

    first.clock.advanceTime(SAS_USER_TIMEOUT_MS);

    expect(getRunState(first)).toEqual({ status: 'failed', reason: 'timeout' });
  });
});
