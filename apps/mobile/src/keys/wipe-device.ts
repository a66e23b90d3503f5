import type { Diagnostics } from '../diagnostics/diagnostics';
import { recordFailure } from '../diagnostics/record-failure';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { queueStoredRevocation } from './revocation-queue';
import { deleteWipeMarker, writeWipeMarker, type WipeReason } from './wipe-marker';
import { eraseAllLocations, findRemainingLocations, type WipeLocation } from './wipe-steps';

interface WipeOptions {
  adapters: PlatformAdapters;
  diagnostics: Diagnostics;
  reason: WipeReason;
  /** Stops everything that could still write, and zeroes the keys in memory. */
  closeDevice: () => Promise<void>;
}

/**
 * Erases the keys and all account data, and resolves the locations that still hold data. It never
 * rejects. After a crash, the marker makes the next launch run it again.
 */
export async function wipeDevice(options: WipeOptions): Promise<WipeLocation[]> {
  const { adapters, diagnostics, reason, closeDevice } = options;
  const { fileSystem, keyValueStorage } = adapters;

  await recordFailure(diagnostics, 'wipe.writeMarker', writeWipeMarker(fileSystem, reason));
  await recordFailure(diagnostics, 'wipe.queueRevocation', queueStoredRevocation(keyValueStorage));
  await recordFailure(diagnostics, 'wipe.closeDevice', closeDevice());
  await eraseAllLocations(adapters, diagnostics);
  // On a full disk the first attempt fails, and erasing has since freed space.
  await recordFailure(diagnostics, 'wipe.queueRevocation', queueStoredRevocation(keyValueStorage));

  const remainingLocations = await findRemainingLocations(adapters);
  if (
    !remainingLocations.includes('installationSecret') &&
    !remainingLocations.includes('database')
  ) {
    await recordFailure(diagnostics, 'wipe.deleteMarker', deleteWipeMarker(fileSystem));
  }
  return remainingLocations;
}
