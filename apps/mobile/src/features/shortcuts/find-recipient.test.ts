import { describe, expect, it } from 'vitest';
import { findRecipient } from './find-recipient';

const CONTACTS = [
  { accountId: 'a', displayName: 'Front Desk' },
  { accountId: 'b', displayName: 'News Desk' },
  { accountId: 'c', displayName: 'Café Manager' },
];

describe('findRecipient', () => {
  it.each([
    ['a full name', 'Front Desk', 'a'],
    ['one unique word', 'news', 'b'],
    ['a name without its accent', 'CAFE', 'c'],
  ])('finds %s', (_description, spokenName, expected) => {
    const recipient = findRecipient({ action: 'call', accountId: null, spokenName }, CONTACTS);

    expect(recipient?.accountId).toBe(expected);
  });

  it.each([
    ['an ambiguous name', 'Desk'],
    ['an unknown name', 'Courier'],
    ['part of a word', 'Fro'],
  ])('returns null for %s', (_description, spokenName) => {
    expect(findRecipient({ action: 'call', accountId: null, spokenName }, CONTACTS)).toBeNull();
  });

  it('does not choose the only contact when no name is given', () => {
    expect(
      findRecipient({ action: 'call', accountId: null, spokenName: '' }, CONTACTS.slice(0, 1)),
    ).toBeNull();
  });

  it('finds a contact by account id', () => {
    expect(findRecipient({ action: 'call', accountId: 'b', spokenName: '' }, CONTACTS)).toBe(
      CONTACTS[1],
    );
  });

  it('returns null for an account that is not a contact', () => {
    expect(
      findRecipient({ action: 'call', accountId: 'd', spokenName: 'Front Desk' }, CONTACTS),
    ).toBeNull();
  });
});
