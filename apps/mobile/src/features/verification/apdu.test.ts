import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeCommand, encodeResponse, parseCommand, parseResponse } from './apdu';

const PROPERTY_OPTIONS = { seed: 7816, numRuns: 500 };
const dataArbitrary = fc.uint8Array({ maxLength: 255, size: 'max' });

describe('parseCommand', () => {
  it.each([
    ['a header alone', '00a40400', ''],
    ['Le alone', '00a4040010', ''],
    ['data', '00a4040002aabb', 'aabb'],
    ['data and Le', '00a4040002aabb00', 'aabb'],
  ])('reads a command with %s', (_, bytes, data) => {
    expect(parseCommand(hex.decode(bytes))).toEqual({ header: 0x00a40400, data: hex.decode(data) });
  });

  it.each([
    ['a short header', '00a404'],
    ['less data than Lc', '00a4040003aabb'],
    ['bytes after Le', '00a4040001aa0000'],
    ['an extended length', '00a40400000001aa'],
  ])('refuses %s', (_, bytes) => {
    expect(parseCommand(hex.decode(bytes))).toBeNull();
  });

  it('reverses encodeCommand', () => {
    const commandArbitrary = fc.record({ header: fc.nat(0xffffffff), data: dataArbitrary });
    const property = fc.property(commandArbitrary, (command) => {
      expect(parseCommand(encodeCommand(command))).toEqual(command);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns either null or exactly Lc bytes of data for any input', () => {
    const property = fc.property(fc.uint8Array({ max: 8, maxLength: 16 }), (bytes) => {
      const expectedLength = bytes.length > 5 ? bytes[4] : 0;
      expect(parseCommand(bytes)?.data.length).toBeOneOf([undefined, expectedLength]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('encodeCommand', () => {
  it('refuses more than 255 bytes of data', () => {
    expect(() => encodeCommand({ header: 0, data: new Uint8Array(256) })).toThrow(RangeError);
  });
});

describe('parseResponse', () => {
  it('reverses encodeResponse', () => {
    const property = fc.property(fc.nat(0xffff), dataArbitrary, (statusWord, data) => {
      expect(parseResponse(encodeResponse(statusWord, data))).toEqual({ statusWord, data });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses a response without a whole status word', () => {
    expect(parseResponse(Uint8Array.of(0x90))).toBeNull();
  });
});
