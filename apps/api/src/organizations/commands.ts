import { readFile } from 'node:fs/promises';
import {
  MAX_DISPLAY_NAME_GRAPHEMES,
  normalizePhoneNumber,
  parseCountryCode,
  parseDisplayName,
} from '@alcove/protocol';
import { Command, InvalidArgumentError, Option } from 'commander';
import { createKeyedHashes, type KeyedHashes } from '../auth/keyed-hashes';
import { closeDatabase, type Database } from '../db/database';
import { prepareDatabase } from '../db/prepare-database';
import { SetupError } from '../setup-error';
import { importMembers, listOrganizations, removeMembers } from './members';
import { parseStaffList } from './staff-list';

interface CommandContext {
  /** Called only by a command that uses the database. */
  readSettings: () => { DATABASE_URL: string; PHONE_HASH_SECRET: string };
  printResult: (line: string) => void;
  printNotice: (line: string) => void;
}

interface MemberOptions {
  name: string;
  country?: string;
}

interface ImportOptions extends MemberOptions {
  replace?: boolean;
  dryRun?: boolean;
}

function parseNameOption(value: string): string {
  const result = parseDisplayName(value);
  if (result.status === 'valid') return result.displayName;
  throw new InvalidArgumentError(`Use 1 to ${MAX_DISPLAY_NAME_GRAPHEMES} characters.`);
}

function parseCountryOption(value: string): string {
  const country = parseCountryCode(value);
  if (!country) throw new InvalidArgumentError('Use a two-letter ISO code, such as US or GB.');
  return country;
}

async function runWithDatabase<T>(
  { readSettings }: CommandContext,
  work: (database: Database, hashes: KeyedHashes) => Promise<T>,
): Promise<T> {
  const settings = readSettings();
  const database = await prepareDatabase(settings.DATABASE_URL, settings.PHONE_HASH_SECRET);
  try {
    return await work(database, createKeyedHashes(settings.PHONE_HASH_SECRET));
  } finally {
    await closeDatabase(database);
  }
}

async function runImport(
  context: CommandContext,
  path: string,
  options: ImportOptions,
): Promise<void> {
  const { printResult, printNotice } = context;
  const { name, country, replace = false, dryRun = false } = options;
  const content = await readFile(path).catch((error: unknown) => {
    throw new SetupError(`Cannot read the staff list. ${String(error)}`);
  });
  const { phones, linesWithoutNumber } = parseStaffList(content, country);
  for (const line of linesWithoutNumber) printNotice(`Line ${line} has no number and was skipped.`);
  if (dryRun) {
    for (const phone of phones) printResult(phone);
    return;
  }

  const { addedCount, movedCount, removedCount } = await runWithDatabase(
    context,
    (database, hashes) =>
      importMembers(database, {
        name,
        replace,
        accountIds: phones.map(hashes.deriveAccountIdFromNumber),
      }),
  );
  printResult(`${name}: ${addedCount} added, ${removedCount} removed`);
  if (movedCount > 0) printNotice(`${movedCount} of the added left another organization.`);
}

async function runList(context: CommandContext): Promise<void> {
  const organizations = await runWithDatabase(context, listOrganizations);
  if (organizations.length === 0) context.printNotice('There are no organizations.');
  for (const { name, memberCount, signedUpCount } of organizations) {
    context.printResult(`${name}: ${memberCount} listed, ${signedUpCount} signed up`);
  }
}

async function runRemove(
  context: CommandContext,
  numbers: string[],
  { name, country }: MemberOptions,
): Promise<void> {
  const phones = numbers.map((number) => {
    const phone = normalizePhoneNumber(number, country);
    if (!phone) throw new SetupError(`${JSON.stringify(number)} is not a phone number.`);
    return phone;
  });
  const removedCount = await runWithDatabase(context, (database, hashes) => {
    const accountIds = phones.length > 0 ? phones.map(hashes.deriveAccountIdFromNumber) : 'all';
    return removeMembers(database, name, accountIds);
  });
  if (removedCount === 0) throw new SetupError(`No member of ${JSON.stringify(name)} matched.`);
  context.printResult(`${name}: ${removedCount} removed`);
}

export function createOrganizationCommand(context: CommandContext): Command {
  const program = new Command('org').description('Manage the organization tags of phone numbers.');
  const nameOption = new Option('--name <name>', 'the tag that contacts see')
    .argParser(parseNameOption)
    .makeOptionMandatory();
  const countryOption = new Option(
    '--country <code>',
    'the country of numbers without a +',
  ).argParser(parseCountryOption);

  program
    .command('import <file>')
    .description('add the numbers in a CSV file to an organization')
    .addOption(nameOption)
    .addOption(countryOption)
    .option('--replace', 'also remove the members who are not in the file')
    .option('--dry-run', 'print the numbers and write nothing')
    .action((path: string, options: ImportOptions) => runImport(context, path, options));
  program
    .command('list')
    .description('show each organization and its member counts')
    .action(() => runList(context));
  program
    .command('remove [numbers...]')
    .description('remove the given members, or the whole organization if none is given')
    .addOption(nameOption)
    .addOption(countryOption)
    .action((numbers: string[], options: MemberOptions) => runRemove(context, numbers, options));
  return program;
}
