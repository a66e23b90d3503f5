import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hashPhoneNumber } from '@alcove/crypto';
import { matchResponseSchema } from '@alcove/protocol';
import { describe, expect, onTestFinished } from 'vitest';
import { TEST_PHONE_HASH_SECRET, type TestServer } from '../../dev/test-server';
import { it } from '../../test/support/fixtures';
import { generatePhoneNumber, signUpDevice, type TestDevice } from '../../test/support/test-device';
import { primitives } from '../primitives';
import { createOrganizationCommand } from './commands';

async function runCommand({ databaseUrl }: TestServer, args: string[]): Promise<string[]> {
  const lines: string[] = [];
  await createOrganizationCommand({
    readSettings: () => ({ DATABASE_URL: databaseUrl, PHONE_HASH_SECRET: TEST_PHONE_HASH_SECRET }),
    printResult: (line) => lines.push(line),
    printNotice: (line) => lines.push(line),
  }).parseAsync(args, { from: 'user' });
  return lines;
}

async function importPhones(
  server: TestServer,
  name: string,
  phones: string[],
  ...flags: string[]
): Promise<string[]> {
  const directory = await mkdtemp(join(tmpdir(), 'alcove-staff-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'staff.csv');
  await writeFile(path, ['Phone', ...phones].join('\n'));
  return runCommand(server, ['import', '--name', name, path, ...flags]);
}

async function fetchTag(device: TestDevice): Promise<string | null | undefined> {
  const hashes = [hashPhoneNumber(primitives, device.phone)];
  const { body } = await device.sendRequest('POST /contacts/match', { hashes });
  return matchResponseSchema.parse(body).matches[0]?.organizationName;
}

describe('org import', () => {
  it('tags members who sign up before and after it', async ({ server, device, peer }) => {
    const laterPhone = generatePhoneNumber();

    await importPhones(server, 'Newsroom', [device.phone, laterPhone]);

    const devices = [device, await signUpDevice(server, laterPhone), peer];
    expect(await Promise.all(devices.map(fetchTag))).toEqual(['Newsroom', 'Newsroom', null]);
  });

  it('keeps the members who are not in the file', async ({ server, device, peer }) => {
    await importPhones(server, 'Clinic', [device.phone]);

    expect(await importPhones(server, 'Clinic', [peer.phone])).toEqual([
      'Clinic: 1 added, 0 removed',
    ]);
    expect(await fetchTag(device)).toBe('Clinic');
  });

  it('removes them with --replace', async ({ server, device, peer }) => {
    await importPhones(server, 'Chambers', [device.phone, peer.phone]);

    const output = await importPhones(server, 'Chambers', [peer.phone], '--replace');

    expect(output).toEqual(['Chambers: 0 added, 1 removed']);
    expect(await fetchTag(device)).toBeNull();
  });

  it('says when a member leaves another organization', async ({ server, device }) => {
    await importPhones(server, 'Previous', [device.phone]);

    const output = await importPhones(server, 'Current', [device.phone]);

    expect(output).toContain('1 of the added left another organization.');
    expect(await fetchTag(device)).toBe('Current');
  });

  it('only prints the numbers with --dry-run', async ({ server, device }) => {
    expect(await importPhones(server, 'Trial', [device.phone], '--dry-run')).toEqual([
      device.phone,
    ]);
    expect(await fetchTag(device)).toBeNull();
  });

  it('imports nothing when one number is unreadable', async ({ server, device }) => {
    await expect(importPhones(server, 'Typo', [device.phone, '+1 202'])).rejects.toThrow('Line 3');
    expect(await fetchTag(device)).toBeNull();
  });
});

describe('org list', () => {
  it('counts members and those who signed up', async ({ server, device }) => {
    await importPhones(server, 'Bureau', [device.phone, generatePhoneNumber()]);

    expect(await runCommand(server, ['list'])).toContain('Bureau: 2 listed, 1 signed up');
  });
});

describe('org remove', () => {
  it('removes the given member', async ({ server, device, peer }) => {
    await importPhones(server, 'Agency', [device.phone, peer.phone]);

    await runCommand(server, ['remove', '--name', 'Agency', device.phone]);

    expect(await Promise.all([device, peer].map(fetchTag))).toEqual([null, 'Agency']);
  });

  it('removes a whole organization', async ({ server, device, peer }) => {
    await importPhones(server, 'Closed', [device.phone, peer.phone]);

    expect(await runCommand(server, ['remove', '--name', 'Closed'])).toEqual(['Closed: 2 removed']);
  });

  it('fails for an unknown organization', async ({ server }) => {
    await expect(runCommand(server, ['remove', '--name', 'Unknown'])).rejects.toThrow('No member');
  });
});
