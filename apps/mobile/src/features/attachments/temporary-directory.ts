import { generateRandomId, type CryptoPrimitives } from '@alcove/crypto';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { recordFailure } from '../../diagnostics/record-failure';
import type { FileSystem } from '../../platform/file-system';

export interface FileDependencies {
  crypto: CryptoPrimitives;
  diagnostics: Diagnostics;
  fileSystem: FileSystem;
}

/** Runs `work` in a new directory and then deletes it. After a crash, the next launch does. */
export async function runInTemporaryDirectory<Result>(
  { crypto, diagnostics, fileSystem }: FileDependencies,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${fileSystem.directories.temporary}/${generateRandomId(crypto)}`;
  await fileSystem.createDirectory(directory);
  try {
    return await work(directory);
  } finally {
    await recordFailure(
      diagnostics,
      'attachments.deleteDirectory',
      fileSystem.deletePath(directory),
    );
  }
}
