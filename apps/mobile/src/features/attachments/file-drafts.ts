// Turns a picked file into an encrypted draft.
import {
  MAX_FILE_SIZE_BYTES,
  MAX_MIME_LENGTH,
  sanitizeFileName,
  splitFileName,
  type AttachmentContent,
  type FileContent,
} from '@alcove/protocol';
import { recordFailure } from '../../diagnostics/record-failure';
import type {
  FileSource,
  PhotoEncoder,
  PhotoEncoding,
  PickedFile,
} from '../../platform/attachments';
import { FileTooLargeError, rethrowWithCode } from './attachment-error';
import type { BlobStore } from './blob-store';
import type { PlaintextFile, ProgressOptions } from './file-cipher';
import { detectFileFormat, type FileFormat } from './file-format';
import { erasePosition } from './position-metadata/erase-position';
import { runInTemporaryDirectory, type FileDependencies } from './temporary-directory';

const DEFAULT_MIME = 'application/octet-stream';
/** The formats that phone cameras write, as a MIME subtype or an extension. */
const PHOTO_TYPE = /^(image\/|\.)(jpe?g|png|hei[cf]|avif|webp|(x-adobe-)?dng)$/i;
const PHOTO_FORMATS: (FileFormat | null)[] = ['jpeg', 'png', 'webp', 'heif'];
const PHOTO_EXTENSIONS = { jpeg: '.jpg', png: '.png' };
const MAX_PIXEL_COUNTS: Record<FileSource, number> = { photos: 5_000_000, documents: 25_000_000 };

/** An encrypted file that is not yet part of a message. */
export interface Draft<Content extends AttachmentContent = AttachmentContent> {
  blobId: string;
  content: Content;
  /** The file is the picked one, except for the position in its metadata. */
  isPositionErased?: boolean;
}

export type PhotoSettings = Pick<PhotoEncoding, 'format' | 'maxPixelCount'>;

export interface DraftDependencies extends FileDependencies {
  blobStore: BlobStore;
  photoEncoder: PhotoEncoder;
}

interface DraftOptions extends ProgressOptions {
  /** By default they depend on the picked file. */
  photoSettings?: PhotoSettings;
}

type ImportedFile = PlaintextFile & Pick<FileContent, 'name' | 'photo'>;

/** Returns null for a file that is not encoded again. */
function selectPhotoSettings(picked: PickedFile, format: FileFormat | null): PhotoSettings | null {
  const { source, name, mime, sizeBytes } = picked;
  const types = [mime ?? '', splitFileName(name).extension];
  const hasPhotoType = sizeBytes !== 0 && types.some((type) => PHOTO_TYPE.test(type));
  if (source !== 'photos' && !hasPhotoType && !PHOTO_FORMATS.includes(format)) return null;
  return { format: format === 'png' ? 'png' : 'jpeg', maxPixelCount: MAX_PIXEL_COUNTS[source] };
}

/** Leaves no plaintext behind, whether it resolves or rejects. */
export async function createFileDraft(
  dependencies: DraftDependencies,
  picked: PickedFile,
  options: DraftOptions = {},
): Promise<Draft<FileContent>> {
  const { blobStore, diagnostics, fileSystem } = dependencies;
  try {
    assertFileSize(picked.sizeBytes ?? 0);
    return await runInTemporaryDirectory(dependencies, async (directory) => {
      const original = await importFile(picked, `${directory}/original`);
      const format = await detectFileFormat(fileSystem, original.path);
      const photoSettings = options.photoSettings ?? selectPhotoSettings(picked, format);
      const { name, photo, ...plaintext } = photoSettings
        ? await encodePhoto(dependencies, original, `${directory}/photo`, photoSettings)
        : original;
      assertFileSize(await fileSystem.getFileSize(plaintext.path));
      const isPositionErased = await erasePosition(fileSystem, plaintext.path, options.signal);
      const { id, file } = await blobStore.createDraft(plaintext, options);
      return { blobId: id, content: { kind: 'file', file, name, photo }, isPositionErased };
    });
  } finally {
    await recordFailure(diagnostics, 'attachments.deleteCopies', picked.deleteCopies());
  }
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new FileTooLargeError(sizeBytes);
}

async function importFile(picked: PickedFile, path: string): Promise<ImportedFile> {
  await picked.importFile(path).catch(rethrowWithCode('unreadableFile'));
  const mime = picked.mime?.slice(0, MAX_MIME_LENGTH) ?? DEFAULT_MIME;
  return { path, mime, name: sanitizeFileName(picked.name) };
}

/** A photo that cannot be encoded is refused: the original could hold its position. */
async function encodePhoto(
  { photoEncoder }: DraftDependencies,
  original: ImportedFile,
  outputPath: string,
  settings: PhotoSettings,
): Promise<ImportedFile> {
  const photo = await photoEncoder
    .encodePhoto({ ...settings, sourcePath: original.path, outputPath })
    .catch(rethrowWithCode('unreadablePhoto'));
  const name = splitFileName(original.name).stem + PHOTO_EXTENSIONS[settings.format];
  return { path: outputPath, mime: `image/${settings.format}`, name, photo };
}
