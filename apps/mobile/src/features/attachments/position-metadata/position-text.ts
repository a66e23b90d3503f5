/** ISO 6709 coordinates, such as `+48.8584+002.2945`, QuickTime's key for them, or XMP's. */
const POSITION_TEXT = /[+-]\d{2}\.\d+[+-]\d{3}\.\d|location\.ISO6709|GPSLatitude/i;

export function hasPositionText(metadata: Uint8Array): boolean {
  return POSITION_TEXT.test(new TextDecoder().decode(metadata));
}
