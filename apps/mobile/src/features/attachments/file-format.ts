import type { FileSystem } from '../../platform/file-system';

const SIGNATURE_BYTES = 12;

/** A format whose metadata can hold a position. */
export type FileFormat = 'jpeg' | 'png' | 'webp' | 'heif' | 'mp4' | 'tiff';

/** The first match applies. */
const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  // HEIC, AVIF and Canon's CR3 are still images in MP4's container.
  ['heif', /^.{4}ftyp(hei[cx]|mif1|avif|crx )/s],
  ['mp4', /^.{4}(ftyp|moov|mdat|wide|free|skip)/s],
  ['tiff', /^(II\*\0|MM\0\*)/],
];

/** Recognizes a file by its first bytes, because its name and MIME type can be generic. */
export async function detectFileFormat(
  fileSystem: FileSystem,
  path: string,
): Promise<FileFormat | null> {
  if ((await fileSystem.getFileSize(path)) < SIGNATURE_BYTES) return null;
  const header = String.fromCharCode(...(await fileSystem.readFileRange(path, 0, SIGNATURE_BYTES)));
  const [format = null] = SIGNATURES.find(([, signature]) => signature.test(header)) ?? [];
  return format;
}
