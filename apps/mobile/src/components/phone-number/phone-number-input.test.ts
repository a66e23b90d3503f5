import { normalizePhoneNumber } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import {
  createPhoneNumberInput,
  updatePhoneNumberInput,
  type PhoneNumberInput,
} from './phone-number-input';

function typeCharacters(country: string, text: string): PhoneNumberInput {
  return Array.from(text).reduce(
    (input, character) => updatePhoneNumberInput(input, input.text + character),
    createPhoneNumberInput(country),
  );
}

describe.each([
  ['US', '2025550123', '+12025550123'],
  ['US', '1 (202) 555-0123', '+12025550123'],
  ['US', '+44 (0)20 7946 0123', '+442079460123'],
  ['US', '0044 20 7946 0123', '+442079460123'],
  ['US', '+49 30 23125 000', '+493023125000'],
  ['US', '+39 02 1234 5678', '+390212345678'],
  ['US', '+52 1 222 123 4567', '+522221234567'],
  ['US', '+54 9 11 2345-6789', '+5491123456789'],
  ['GB', '+١٢٠٢٥٥٥٠١٢٣', '+12025550123'],
  ['GB', '+1 202\u200E 555 0123', '+12025550123'],
  ['GB', '+1 202 555 0123;45', '+12025550123'],
  ['GB', '020 7946 0123', '+442079460123'],
  ['IT', '02 1234 5678', '+390212345678'],
])('with %s selected, %s', (country, text, expected) => {
  it(`is ${expected} when pasted`, () => {
    const input = updatePhoneNumberInput(createPhoneNumberInput(country), text);

    expect(normalizePhoneNumber(input.text, input.country)).toBe(expected);
  });

  it(`is ${expected} when typed`, () => {
    const input = typeCharacters(country, text);

    expect(normalizePhoneNumber(input.text, input.country)).toBe(expected);
  });
});

it('moves the calling code of an international number to the country', () => {
  const input = updatePhoneNumberInput(createPhoneNumberInput('US'), '+442079460123');

  expect(input).toEqual({ country: 'GB', text: '20 7946 0123' });
});

it('groups digits as they are typed', () => {
  expect(typeCharacters('US', '2025550123').text).toBe('202 555 0123');
});

it('does not regroup after an edit in the middle', () => {
  const input = updatePhoneNumberInput({ country: 'US', text: '202 555 0123' }, '20 555 0123');

  expect(input.text).toBe('20 555 0123');
});
