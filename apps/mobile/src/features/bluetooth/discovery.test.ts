import {
  LINK_HANDSHAKE_RATE_LIMIT,
  LINK_HANDSHAKE_TIMEOUT_MS,
  LINK_IDLE_TIMEOUT_MS,
  MAX_HANDSHAKE_FRAME_BYTES,
  UNKNOWN_PEER_RETRY_DELAY_MS,
} from '@alcove/protocol';
import { noop } from 'es-toolkit/function';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { TestPhone } from '../../../dev/fakes/bluetooth/test-phone';
import type { BluetoothConnection } from '../../platform/bluetooth-radio';
import { fragmentFrame } from './fragmentation';

const FIRST_HANDSHAKE_FRAME = new Uint8Array(16);

function startPhone(preparePhone?: (phone: TestPhone) => void): TestPhone {
  const phone = new TestPhone();
  preparePhone?.(phone);
  phone.startDiscovery();
  onTestFinished(phone.stopDiscovery);
  return phone;
}

async function exchangeAdvertisements(first: TestPhone, second: TestPhone): Promise<void> {
  await first.waitForAdvertisement(second.radio.controller.address);
  await second.waitForAdvertisement(first.radio.controller.address);
}

async function linkPhones() {
  const [first, second] = [startPhone(), startPhone()];
  first.addPeer(second);
  second.addPeer(first);
  await exchangeAdvertisements(first, second);
  return [first, second] as const;
}

describe('two phones that know each other', () => {
  it('keep one link in each role', async () => {
    const [first, second] = await linkPhones();

    expect(first.listLinkRoles()).toEqual(['central', 'peripheral']);
    expect(second.listLinkRoles()).toEqual(['central', 'peripheral']);
  });

  it('link when only one of them can advertise', async () => {
    const centralOnly = startPhone(({ radio }) => (radio.peripheral.canAdvertise = false));
    const other = startPhone();

    centralOnly.addPeer(other);
    other.addPeer(centralOnly);

    await expect.poll(other.listLinkRoles).toEqual(['peripheral']);
  });

  it('keep their link, and connect once, when an address changes', async () => {
    const [first, second] = await linkPhones();
    const { links } = first.linkTable.store.getState();
    const connect = vi.spyOn(first.radio.manager, 'connectToDevice');

    second.radio.controller.address = 'new address';

    await exchangeAdvertisements(first, second);
    await exchangeAdvertisements(first, second);
    expect(first.linkTable.store.getState().links).toBe(links);
    expect(connect).toHaveBeenCalledOnce();
  });

  it('stay linked while idle', async () => {
    const [first] = await linkPhones();
    const { links } = first.linkTable.store.getState();

    first.clock.advanceTime(20 * LINK_IDLE_TIMEOUT_MS);

    await first.clock.yieldToEventLoop();
    expect(first.linkTable.store.getState().links).toBe(links);
  });

  it('notice by a keep-alive that the other has stopped', async () => {
    const [first, second] = await linkPhones();
    second.stopDiscovery();

    first.clock.advanceTime(2 * LINK_IDLE_TIMEOUT_MS);

    await expect.poll(first.listLinkRoles).toEqual([]);
  });
});

describe('a phone that the other does not know', () => {
  async function discoverUnknownPhone() {
    const [phone, unknownPhone] = [startPhone(), startPhone()];
    unknownPhone.addPeer(phone);
    await exchangeAdvertisements(phone, unknownPhone);
    return [phone, unknownPhone] as const;
  }

  it('gets no link', async () => {
    const [phone, unknownPhone] = await discoverUnknownPhone();

    expect([...phone.listLinkRoles(), ...unknownPhone.listLinkRoles()]).toEqual([]);
    expect(phone.radio.controller.countConnections()).toBe(0);
  });

  it.each([
    [0, UNKNOWN_PEER_RETRY_DELAY_MS - 1],
    [1, UNKNOWN_PEER_RETRY_DELAY_MS],
  ])('is connected to %i more times after %i ms', async (expectedCount, elapsedMs) => {
    const [phone, unknownPhone] = await discoverUnknownPhone();
    const connect = vi.spyOn(phone.radio.manager, 'connectToDevice');

    phone.clock.advanceTime(elapsedMs);

    await exchangeAdvertisements(phone, unknownPhone);
    expect(connect).toHaveBeenCalledTimes(expectedCount);
  });

  it('is linked if it becomes known during a handshake', async () => {
    const phone = startPhone(({ radio }) => (radio.peripheral.canAdvertise = false));
    const unknownPhone = startPhone();
    unknownPhone.addPeer(phone);
    const { startTimer } = phone.clock;

    // A handshake starts its timeout just after it has read the known peers.
    vi.spyOn(phone.clock, 'startTimer').mockImplementation((delayMs, callback) => {
      if (delayMs === LINK_HANDSHAKE_TIMEOUT_MS) phone.addPeer(unknownPhone);
      return startTimer(delayMs, callback);
    });

    await expect.poll(phone.listLinkRoles).toEqual(['central']);
  });

  it('is linked as soon as it becomes known', async () => {
    const [phone, unknownPhone] = await discoverUnknownPhone();

    phone.addPeer(unknownPhone);

    await expect.poll(phone.listLinkRoles).toEqual(['central']);
  });
});

describe('an unauthenticated central', () => {
  async function connectToPhone({ radio: { controller } }: TestPhone) {
    const central = new TestPhone();
    central.radio.startScan({ onAdvertisement: noop, onError: noop });
    await central.waitForAdvertisement(controller.address);
    const connection = await central.radio.connectToPeripheral(controller.address);
    await central.clock.yieldToEventLoop();
    return connection;
  }

  /** Sends the first packet of each frame, and resolves with the peripheral's first reaction. */
  async function sendFrames(connection: BluetoothConnection, ...frames: Uint8Array[]) {
    const reaction = Promise.race([
      new Promise((resolve) => connection.onPacket(() => resolve('answered'))),
      connection.closed.then(() => 'disconnected'),
    ]);
    for (const packet of frames.flatMap((frame) => fragmentFrame(frame, 20).slice(0, 1))) {
      await connection.sendPacket(packet);
    }
    return reaction;
  }

  it.each([
    ['bytes that are not a handshake', Uint8Array.of(1, 2, 3)],
    ['a length past the limit', new Uint8Array(MAX_HANDSHAKE_FRAME_BYTES + 1)],
  ])('is disconnected after %s', async (_name, frame) => {
    const connection = await connectToPhone(startPhone());

    expect(await sendFrames(connection, frame, FIRST_HANDSHAKE_FRAME)).toBe('disconnected');
  });

  it('is disconnected after the handshake timeout', async () => {
    const phone = startPhone();
    const connection = await connectToPhone(phone);

    phone.clock.advanceTime(LINK_HANDSHAKE_TIMEOUT_MS);

    expect(await sendFrames(connection, FIRST_HANDSHAKE_FRAME)).toBe('disconnected');
  });

  it('is answered only within the rate limit', async () => {
    const phone = startPhone();
    const { points } = LINK_HANDSHAKE_RATE_LIMIT;
    const reactions = [];

    for (let index = 0; index <= points; index += 1) {
      reactions.push(await sendFrames(await connectToPhone(phone), FIRST_HANDSHAKE_FRAME));
    }

    expect(reactions).toEqual([...Array<string>(points).fill('answered'), 'disconnected']);
  });
});
