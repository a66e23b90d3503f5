const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** `1 device`, `7 devices`. For nouns with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `512 B`, `48 KB`, `2.1 MB`, in the binary units of the file size limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) {
    return `${sizeBytes} B`;
  }
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return `${Math.floor(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  }
  return `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}

/** `0:42`, `12:40`, `1:02:03` */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
