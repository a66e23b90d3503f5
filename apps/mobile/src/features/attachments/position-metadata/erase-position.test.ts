// FFmpeg, ImageMagick and ExifTool wrote the fixtures, with the position 48.8584 N, 2.2945 E.
import { readFileSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { FakeFileSync } from '../../../../dev/fakes/fake-file-sync';
import { FakePhoneStorage } from '../../../../dev/fakes/fake-phone-storage';
import { FakeReactNativeFs } from '../../../../dev/fakes/fake-react-native-fs';
import { createFileSystem } from '../../../native/file-system';
import { erasePosition } from './erase-position';

const storage = new FakePhoneStorage();
const fileSystem = createFileSystem(new FakeReactNativeFs(storage), new FakeFileSync(storage));
const path = `${fileSystem.directories.temporary}/file`;

afterAll(() => storage.dispose());

function readFixture(name: string): Buffer {
  return readFileSync(`${__dirname}/fixtures/${name}`);
}

async function eraseInCopy(contents: Buffer, signal?: AbortSignal) {
  writeFileSync(path, contents);
  const isErased = await erasePosition(fileSystem, path, signal);
  return { isErased, contents: readFileSync(path) };
}

describe.each([
  { name: 'user-data.mov', latitude: '+48.8584' },
  { name: 'keys.mov', latitude: '+48.8584' },
  { name: '3gpp-location.mp4', latitude: Buffer.from('0030dbc0', 'hex') },
  { name: 'xmp.mp4', latitude: '48,51.504N' },
  { name: 'xmp.tiff', latitude: '48,51.504N' },
  { name: 'big-endian.tiff', latitude: Buffer.from('000000300000000100000033', 'hex') },
  { name: 'little-endian.tiff', latitude: Buffer.from('300000000100000033000000', 'hex') },
])('$name', ({ name, latitude }) => {
  const original = readFixture(name);

  it('loses its position', async () => {
    const { contents } = await eraseInCopy(original);

    expect([original.includes(latitude), contents.includes(latitude)]).toEqual([true, false]);
  });

  it('is reported as changed', async () => {
    expect((await eraseInCopy(original)).isErased).toBe(true);
  });

  it('keeps its size, however it is damaged', async () => {
    const index = fc.nat(original.length - 1);
    const property = fc.asyncProperty(index, fc.nat(255), index, async (offset, byte, cutCount) => {
      const damaged = Buffer.from(original).fill(byte, offset, offset + 1);
      const sizeBytes = original.length - cutCount;

      const { contents } = await eraseInCopy(damaged.subarray(0, sizeBytes));

      expect(contents).toHaveLength(sizeBytes);
    });

    await fc.assert(property, { seed: 1 });
  });
});

it.each(['no-position.mp4', 'no-position.tiff'])('leaves %s unchanged', async (name) => {
  const contents = readFixture(name);

  expect(await eraseInCopy(contents)).toEqual({ isErased: false, contents });
});

it('changes nothing but the box with the position', async () => {
  const original = readFixture('user-data.mov');
  const positionBox = '©xyz\0\x12\x55\xc4+48.8584+002.2945/';
  const paddingBox = 'free'.padEnd(positionBox.length, '\0');

  const { contents } = await eraseInCopy(original);

  expect(contents.toString('latin1')).toBe(
    original.toString('latin1').replace(positionBox, paddingBox),
  );
});

it('changes nothing but the GPS directory and its values', async () => {
  const original = readFixture('big-endian.tiff');

  const { contents } = await eraseInCopy(original);

  // `exiftool -v3` lists these offsets.
  expect(contents).toEqual(original.fill(0, 0xb6, 0x128));
});

it('changes nothing but the XMP packet', async () => {
  const original = readFixture('xmp.tiff');
  const emptyPacket = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';

  const { contents } = await eraseInCopy(original);

  expect(contents.toString('latin1')).toBe(
    original
      .toString('latin1')
      .replace(/<\?xpacket.*\?>/s, ({ length }) => emptyPacket.padEnd(length)),
  );
});

it.each([
  ['after a 64-bit size', '\0\0\0\x01mdat\0\0\0\0\0\0\0\x10\0\0\0\0©xyz+48.8+002.2/'],
  ['in a file without `ftyp`', '\0\0\0\0moov\0\0\0\0©xyz+48.8+002.2/'],
  ['by its coordinates', '\0\0\0\0moov\0\0\0\0meta location +48.8584+002.2945/'],
  ['by its key', '\0\0\0\0moov\0\0\0\0meta location.ISO6709 +4851.504+00217.670/'],
])('finds a position %s', async (_description, boxes) => {
  expect((await eraseInCopy(Buffer.from(boxes, 'latin1'))).isErased).toBe(true);
});

it('ends on a TIFF page that follows itself', async () => {
  const contents = Buffer.from('MM\0*\0\0\0\x08\0\0\0\0\0\x08', 'latin1');

  expect(await eraseInCopy(contents)).toEqual({ isErased: false, contents });
});

it('can be cancelled', async () => {
  const erasure = eraseInCopy(readFixture('keys.mov'), AbortSignal.abort());

  await expect(erasure).rejects.toThrow('aborted');
});
