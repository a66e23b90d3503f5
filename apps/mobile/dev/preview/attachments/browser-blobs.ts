import type { FileSystem } from '../../../src/platform/file-system';

export async function readBlob(fileSystem: FileSystem, path: string): Promise<Blob> {
  return new Blob([(await fileSystem.readFile(path)).slice()]);
}

export async function writeBlob(fileSystem: FileSystem, path: string, blob: Blob): Promise<void> {
  await fileSystem.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
}

export function waitForEvent(target: EventTarget, ...types: string[]): Promise<Event> {
  return new Promise((resolve) => {
    for (const type of types) target.addEventListener(type, resolve, { once: true });
  });
}
