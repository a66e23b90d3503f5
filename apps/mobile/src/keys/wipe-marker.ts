import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { FileSystem } from '../platform/file-system';
import { getStoragePaths } from './storage-paths';

// A crash can leave the marker empty. Its presence alone means that the user asked for a wipe.
const wipeReasonSchema = z.enum(['signOut', 'accountDeletion', 'erase']).catch('signOut');

export type WipeReason = z.infer<typeof wipeReasonSchema>;

export async function writeWipeMarker(fileSystem: FileSystem, reason: WipeReason): Promise<void> {
  const { wipeMarker } = getStoragePaths(fileSystem);
  await fileSystem.writeFile(wipeMarker, utf8ToBytes(reason));
  await fileSystem.syncFile(wipeMarker);
}

export async function readWipeMarker(fileSystem: FileSystem): Promise<WipeReason | null> {
  const { wipeMarker } = getStoragePaths(fileSystem);
  if (!(await fileSystem.hasPath(wipeMarker))) return null;
  const contents = await fileSystem.readFile(wipeMarker).catch(() => new Uint8Array());
  return wipeReasonSchema.parse(new TextDecoder().decode(contents));
}

export function deleteWipeMarker(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getStoragePaths(fileSystem).wipeMarker);
}
