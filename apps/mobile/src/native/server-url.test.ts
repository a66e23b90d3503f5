import { describe, expect, it } from 'vitest';
import { parseServerUrl } from './server-url';

describe('parseServerUrl', () => {
  it.each([
    ['https://relay.example.org', 'https://relay.example.org'],
    [' https://relay.example.org:8443/ ', 'https://relay.example.org:8443'],
  ])('accepts "%s"', (value, expected) => {
    expect(parseServerUrl(value)).toBe(expected);
  });

  it.each([
    undefined,
    '',
    'relay.example.org',
    'http://relay.example.org',
    'https://example.org/relay',
  ])('rejects "%s" and names the setting', (value) => {
    expect(() => parseServerUrl(value)).toThrow('ALCOVE_SERVER_URL');
  });
});
