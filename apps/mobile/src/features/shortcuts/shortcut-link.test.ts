import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseShortcutLink } from './shortcut-link';

const ACCOUNT_ID = '0123456789abcdef'.repeat(2);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const anyText = fc.string({ unit: 'binary', maxLength: 40 });

describe('parseShortcutLink', () => {
  it.each([
    ['alcove://call', 'call', null, ''],
    ['alcove://share-location/', 'shareLocation', null, ''],
    [`alcove://call?contact=${ACCOUNT_ID}`, 'call', ACCOUNT_ID, ''],
    ['alcove://call?contact=not-an-id', 'call', null, ''],
    ['alcove://share-location?name=Front+Desk%20', 'shareLocation', null, 'Front Desk'],
    ['alcove://call?confirmed=true&name=R%26D', 'call', null, 'R&D'],
  ])('parses %s', (link, action, accountId, spokenName) => {
    expect(parseShortcutLink(link)).toEqual({ action, accountId, spokenName });
  });

  it.each([
    '',
    'alcove://sign-out',
    'alcove://call.example.com',
    'alcove://call/now',
    'https://call',
    'x:alcove://call',
  ])('returns null for "%s"', (link) => {
    expect(parseShortcutLink(link)).toBeNull();
  });

  it('returns null for a link past the length limit', () => {
    expect(parseShortcutLink(`alcove://call?name=${'a'.repeat(2048)}`)).toBeNull();
  });

  it('decodes any encoded name', () => {
    const property = fc.property(anyText, (name) => {
      const request = parseShortcutLink(`alcove://call?name=${encodeURIComponent(name)}`);

      expect(request).toEqual({ action: 'call', accountId: null, spokenName: name.trim() });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never throws or returns a malformed account id', () => {
    const token = fc.oneof(
      anyText,
      fc.constantFrom('contact=', 'name=', '&', '%', '%E0', ACCOUNT_ID),
    );
    const property = fc.property(fc.array(token), (tokens) => {
      const request = parseShortcutLink(`alcove://call?${tokens.join('')}`);

      expect(request?.accountId ?? '').toMatch(/^(?:[0-9a-f]{32})?$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
