import { hashPhoneNumber } from '@alcove/crypto';
import { describe, expect } from 'vitest';
import { it } from '../../test/support/fixtures';
import { generatePhoneNumber, type TestDevice } from '../../test/support/test-device';
import { primitives } from '../primitives';

async function matchHashes(device: TestDevice, hashCount: number): Promise<number> {
  const hashes = Array<string>(hashCount).fill('0'.repeat(64));
  return (await device.sendRequest('POST /contacts/match', { hashes })).status;
}

describe('POST /contacts/match', () => {
  it('returns only the numbers that have an account', async ({ device, peer }) => {
    const hashes = [peer.phone, generatePhoneNumber()].map((phone) =>
      hashPhoneNumber(primitives, phone),
    );

    const { body } = await device.sendRequest('POST /contacts/match', { hashes });

    expect(body).toEqual({
      matches: [{ hash: hashes[0], accountId: peer.accountId, organizationName: null }],
    });
  });

  it('refuses more than 5,000 hashes in one request', async ({ device }) => {
    expect(await matchHashes(device, 5001)).toBe(400);
  });

  it('matches 20,000 hashes a day, not counting refused requests', async ({ device }) => {
    const statuses = [];
    for (const hashCount of [5000, 5000, 5000, 4999, 2, 1, 1]) {
      statuses.push(await matchHashes(device, hashCount));
    }

    expect(statuses).toEqual([200, 200, 200, 200, 429, 200, 429]);
  });
});
