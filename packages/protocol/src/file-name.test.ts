import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sanitizeFileName } from './file-name';

it.each(['報告.pdf', 'résumé.pdf', 'archive.tar.gz', 'نامه\u200cها.txt', '👩\u200d⚕\ufe0f.png'])(
  'keeps the name %s',
  (name) => {
    expect(sanitizeFileName(name)).toBe(name);
  },
);

it.each([
  ['notes.', 'notes'],
  ['a:b.txt', 'a_b.txt'],
  ['../../data/alcove.db', 'data_alcove.db'],
  ['..\\..\\boot.ini', 'boot.ini'],
  ['/etc/hosts', '_etc_hosts'],
  ['..', 'file'],
  ['', 'file'],
  ['\u200d', 'file'],
  ['.profile', '_.profile'],
  ['CON', '_CON'],
  ['lpt1.tar.gz', '_lpt1.tar.gz'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  ['invoice.pdf\0.exe', 'invoice.pdf.exe'],
  [`invoice.pdf${' \u2800\u3164\u200d'.repeat(3)}.exe`, 'invoice.pdf .exe'],
])('converts %j to %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

it.each([
  ['a', 251],
  ['報', 83],
  ['😀', 62],
])('shortens 300 times %s to %i and keeps the extension', (character, expectedCount) => {
  expect(sanitizeFileName(`${character.repeat(300)}.pdf`)).toBe(
    `${character.repeat(expectedCount)}.pdf`,
  );
});

describe('for any input', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('.', '..', '/', '\\', ' ', 'nul', '.pdf', '\0', '\u202e', '\u200d', '\ud800'),
    fc.constant('x'.repeat(125)),
  );
  const inputs = fc.array(fragment).map((fragments) => fragments.join(''));

  function assertProperty(checkName: (name: string) => void) {
    const property = fc.property(inputs, (input) => {
      checkName(sanitizeFileName(input));
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  }

  it('returns one path segment without reserved or directional characters', () => {
    assertProperty((name) => {
      expect(name).toMatch(/^[^<>:"/\\|?*\p{Cc}\p{Cs}\p{Bidi_Control}]+$/u);
    });
  });

  it('returns no dot or space at either end', () => {
    assertProperty((name) => expect(name).not.toMatch(/^[. ]|[. ]$/));
  });

  it('returns no device name', () => {
    assertProperty((name) => expect(name).not.toMatch(/^nul *(\.|$)/i));
  });

  it('returns at most 255 bytes', () => {
    assertProperty((name) => expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255));
  });

  it('is idempotent', () => {
    assertProperty((name) => expect(sanitizeFileName(name)).toBe(name));
  });
});
