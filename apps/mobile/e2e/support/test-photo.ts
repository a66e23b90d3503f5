import { expect, type Locator, type Page } from '@playwright/test';
import type { TestFile } from './attachment-flows';

/** 38° 53′ 42″ as three Exif rationals. */
export const GPS_LATITUDE = '0000002600000001' + '0000003500000001' + '0000002a00000001';

const EXIF_SEGMENT = [
  'ffe1 0058 457869660000', // APP1, its length, "Exif"
  '4d4d 002a 00000008 0002', // Big-endian TIFF; the first directory has two entries
  '0112 0003 00000001 00060000', // Orientation 6: rotate clockwise by 90 degrees
  '8825 0004 00000001 00000026 00000000', // The offset of the GPS directory
  '0001 0002 0005 00000003 00000038 00000000', // Its one entry, GPSLatitude
  GPS_LATITUDE,
];

/** A JPEG with a position. Its pixels are stored as 80 by 40, and upright it is 40 by 80. */
export async function createTestPhoto(page: Page): Promise<TestFile> {
  const jpeg = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 80, height: 40 } });
  const exif = Buffer.from(EXIF_SEGMENT.join('').replaceAll(' ', ''), 'hex');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  return { name: 'site.jpg', mimeType: 'image/jpeg', buffer };
}

export async function expectUprightTestPhoto(container: Locator): Promise<void> {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalHeight', 80);
}
