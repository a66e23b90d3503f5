import { describe, expect, it } from 'vitest';
import { displayNameSchema, getNameInitial, parseDisplayName } from './display-name';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('parseDisplayName', () => {
  it.each([
    ['trims and collapses white space', '  Night \n desk ', 'Night desk'],
    ['keeps U+200C inside a word', 'علی\u200cرضا', 'علی\u200cرضا'],
    ['removes a directional override', 'Desk\u202e', 'Desk'],
    ['composes accents', 'Cafe\u0301', 'Café'],
    ['counts an emoji sequence once', FAMILY_EMOJI.repeat(40), FAMILY_EMOJI.repeat(40)],
  ])('%s', (_title, input, displayName) => {
    expect(parseDisplayName(input)).toEqual({ status: 'valid', displayName });
  });

  it.each(['', '   ', '\u200c', '\u3164', '\u2800', '\u202e'])('reports %j as empty', (input) => {
    expect(parseDisplayName(input)).toEqual({ status: 'empty' });
  });

  it.each([
    ['41 graphemes', 'a'.repeat(41)],
    ['one letter with 2,000 combining marks', 'a' + '\u0301'.repeat(2000)],
  ])('reports %s as too long', (_title, input) => {
    expect(parseDisplayName(input)).toEqual({ status: 'tooLong' });
  });
});

describe('displayNameSchema', () => {
  it('cleans a received name', () => {
    expect(displayNameSchema.parse('Desk\u202e')).toBe('Desk');
  });

  it('rejects an invisible name', () => {
    expect(displayNameSchema.safeParse('\u200c').success).toBe(false);
  });
});

describe('getNameInitial', () => {
  it.each([
    [`${FAMILY_EMOJI} Home`, FAMILY_EMOJI],
    ['équipe', 'É'],
    ['\u200edesk', 'D'],
    ['', ''],
  ])('maps %j to %j', (name, expected) => {
    expect(getNameInitial(name)).toBe(expected);
  });
});
