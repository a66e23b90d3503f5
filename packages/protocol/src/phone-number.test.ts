import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatPhoneNumber,
  getPhoneNumberCountry,
  listPhoneNumberVariants,
  normalizePhoneNumber,
} from './phone-number';

describe('normalizePhoneNumber', () => {
  it.each([
    ['(202) 555-0123', 'US', '+12025550123'],
    ['202.555.0123', 'us', '+12025550123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['(+44) 20 7946 0123', 'US', '+442079460123'],
    ['0044 20 7946 0123', 'DE', '+442079460123'],
    ['0044 20 7946 0123', 'US', '+442079460123'],
    ['02 1234 5678', 'IT', '+390212345678'],
    ['+52 1 222 123 4567', 'US', '+522221234567'],
    ['044 222 123 4567', 'MX', '+522221234567'],
    ['+١٢٠٢٥٥٥٠١٢٣', 'US', '+12025550123'],
    ['+१२०२५५५०१२३', 'US', '+12025550123'],
    ['＋１ ２０２ ５５５ ０１２３', 'JP', '+12025550123'],
    ['+1 202\u200e 555 0123', 'US', '+12025550123'],
    ['\u202a+1\u202f202\u00a0555\u20110123\u202c\n', 'US', '+12025550123'],
    ['+1 202 555 0123;45', 'US', '+12025550123'],
    ['tel:+1-202-555-0123', undefined, '+12025550123'],
    ['+1 202 555 0123', 'ZZ', '+12025550123'],
  ])('reads %j in %s as %s', (input, country, expected) => {
    expect(normalizePhoneNumber(input, country)).toBe(expected);
  });

  it.each([
    ['', 'US'],
    ['voicemail', 'US'],
    ['555 0123', 'US'],
    ['2.02555E+09', 'US'],
    ['+1 202 555 01234', 'US'],
    ['+999 123 456 789', 'US'],
    ['202 555 0123', undefined],
  ])('returns null for %j in %s', (input, country) => {
    expect(normalizePhoneNumber(input, country)).toBeNull();
  });

  it('returns E.164 or null for any text', () => {
    const inputs = fc.oneof(fc.stringMatching(/^\+?[0-9 ]{4,20}$/), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(inputs, (input) => {
        expect(String(normalizePhoneNumber(input, 'US'))).toMatch(/^(\+\d{5,15}|null)$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('listPhoneNumberVariants', () => {
  it.each([
    ['+541123456789', '+5491123456789'],
    ['+5491123456789', '+541123456789'],
    ['+551161234567', '+5511961234567'],
    ['+5511961234567', '+551161234567'],
  ])('finds the address-book number %s under %s too', (phone, variant) => {
    expect(listPhoneNumberVariants(phone)).toEqual([phone, variant]);
  });

  it.each(['+12025550123', '+551131234567'])('has no variant for %s', (phone) => {
    expect(listPhoneNumberVariants(phone)).toEqual([phone]);
  });
});

describe('formatPhoneNumber', () => {
  it('groups digits as the country does', () => {
    expect(formatPhoneNumber('+442079460123')).toBe('+44 20 7946 0123');
  });
});

describe('getPhoneNumberCountry', () => {
  it.each([
    ['+12025550123', 'US'],
    ['+14165550123', 'CA'],
    ['+447700900123', 'GB'],
  ])('maps %s to %s', (phone, expected) => {
    expect(getPhoneNumberCountry(phone)).toBe(expected);
  });
});
