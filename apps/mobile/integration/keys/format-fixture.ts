import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';

/** Holds one directory for each released storage format. Their keys are test keys. */
export const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

const manifestSchema = z.object({
  keychainItems: z.record(z.string(), z.string()),
  expected: z.object({
    phoneE164: z.string(),
    text: z.string(),
    keySummary: z.object({
      numericFingerprint: z.string(),
      createdAt: z.number(),
      sessionCount: z.number(),
    }),
  }),
});

type FixtureContents = z.infer<typeof manifestSchema>['expected'];

export function saveFixture(
  name: string,
  storage: FakePhoneStorage,
  expected: FixtureContents,
): void {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const manifest = { keychainItems: Object.fromEntries(storage.keychainItems), expected };
  mkdirSync(FIXTURES_DIRECTORY, { recursive: true });
  // Without `recursive` this throws for an existing fixture, which must never be replaced.
  mkdirSync(directory);
  cpSync(storage.documentsDirectory, `${directory}/documents`, { recursive: true });
  writeFileSync(`${directory}/manifest.json`, `${JSON.stringify(manifest, null, 2)}\n`);
}

/** Copies a fixture into `storage`, and returns what the app must find in it. */
export function restoreFixture(name: string, storage: FakePhoneStorage): FixtureContents {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(`${directory}/manifest.json`, 'utf8')),
  );
  cpSync(`${directory}/documents`, storage.documentsDirectory, { recursive: true });
  for (const [service, item] of Object.entries(manifest.keychainItems)) {
    storage.keychainItems.set(service, item);
  }
  return manifest.expected;
}
