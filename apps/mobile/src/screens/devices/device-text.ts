import { DAY_MS } from '@alcove/protocol';
import {
  formatDate,
  formatDay,
  formatTime,
  type HourCycle,
} from '../../components/formatting/dates';
import type { Device } from '../../database/schema/devices';
import type { OwnDevice } from '../../features/own-devices/own-device-queries';

/** A device's name arrives with its first message. */
export function getDeviceTitle({ name, createdAt }: Device): string {
  return name?.trim() ? name : `Phone added ${formatDate(createdAt)}`;
}

export function describeActivity({ status, lastSeenAt, removedAt }: Device, now: number): string {
  if (status === 'active') {
    // The relay rounds another account's times down to the UTC day.
    const isToday = Math.floor(lastSeenAt / DAY_MS) >= Math.floor(now / DAY_MS);
    return `Active · seen ${isToday ? 'today' : formatDate(lastSeenAt)}`;
  }
  return removedAt === null
    ? `Retired · last seen ${formatDate(lastSeenAt)}`
    : `Retired · removed ${formatDate(removedAt)}`;
}

export function getUnconfirmedTitle({ isNewer }: OwnDevice): string {
  return isNewer ? 'A new device signed in with your number' : 'Another device uses your number';
}

export function describeUnconfirmedDevice(
  { createdAt, isNewer }: OwnDevice,
  now: number,
  hourCycle: HourCycle,
): string {
  const day = formatDay(createdAt, now) === 'Today' ? 'today' : formatDate(createdAt);
  const advice = isNewer
    ? 'It can already receive your messages and calls. If it isn’t yours, remove it now. If it is,'
    : 'It also receives your messages. Remove it if you no longer use it, or if it was this phone before a reinstall. Otherwise,';
  return `Added ${day}, ${formatTime(createdAt, hourCycle)}. ${advice} compare this code with the one it shows.`;
}
