import { DAY_MS, getPhoneNumberCountry, MAX_ADDRESS_BOOK_HASHES_PER_DAY } from '@alcove/protocol';
import { chunk, sampleSize, uniq } from 'es-toolkit/array';
import { ApiError } from '../../api/api-error';
import type { RelayConnection } from '../../api/relay-connection';
import { contactMatching } from '../../database/schema/contact-matching';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { isPermissionGranted, type PermissionStatus } from '../../platform/permissions';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { createBackgroundJob } from '../../scheduling/background-job';
import { listEntryNumbers } from './address-book-numbers';
import { readNumbersByAccount } from './contact-rows';
import { mapInSlices } from './map-in-slices';
import { matchPhoneNumbers, type MatchDependencies } from './match-phone-numbers';
import { storeMatches, type StoreDependencies } from './store-matches';

const MATCHING_ROW_ID = 1;
const MATCHES_PER_TRANSACTION = 50;

type MatchingRow = typeof contactMatching.$inferSelect;
type Quota = Pick<MatchingRow, 'quotaResetsAt' | 'remainingHashCount'>;
type MatchingResult = 'matched' | 'quotaExceeded';

/**
 * Finds the address book's people on the relay and keeps organization tags current: daily, when
 * the permission changes, and on request.
 */
export interface ContactMatchingService {
  /** Rejects with an `ApiError` if the relay cannot be asked. */
  matchContacts: () => Promise<MatchingResult>;
  dispose: () => void;
}

interface Dependencies
  extends
    MatchDependencies,
    StoreDependencies,
    Pick<PlatformAdapters, 'addressBook' | 'appState' | 'permissions'> {
  connection: Pick<RelayConnection, 'store'>;
  diagnostics: Diagnostics;
  phoneE164: string;
}

export function createContactMatchingService(dependencies: Dependencies): ContactMatchingService {
  const { addressBook, appState, clock, connection, database, diagnostics, permissions } =
    dependencies;
  const dailyJob = createBackgroundJob({
    name: 'contacts.matchNumbers',
    clock,
    diagnostics,
    run: matchIfDue,
  });
  let pendingMatch: Promise<MatchingResult> | undefined;

  /** Resolves with the time of the next run. */
  async function matchIfDue(): Promise<number | undefined> {
    if (connection.store.getState().status !== 'connected') return undefined;
    const latest = await readLatestMatch();
    const isSameAccess =
      latest?.permissionStatus === (await permissions.checkPermission('contacts'));
    if (isSameAccess && clock.getTime() < latest.matchedAt + DAY_MS) {
      return latest.matchedAt + DAY_MS;
    }
    try {
      const result = await matchContacts();
      return result === 'matched' ? clock.getTime() + DAY_MS : latest?.quotaResetsAt;
    } catch (error) {
      // The account's other devices count against the relay's limit too.
      if (error instanceof ApiError && error.retryAfterMs)
        return clock.getTime() + error.retryAfterMs;
      throw error;
    }
  }

  /** Concurrent calls share one match, so that its hashes are sent once. */
  function matchContacts(): Promise<MatchingResult> {
    pendingMatch ??= runMatch().finally(() => {
      pendingMatch = undefined;
    });
    return pendingMatch;
  }

  async function runMatch(): Promise<MatchingResult> {
    const permissionStatus = await permissions.checkPermission('contacts');
    const namesByNumber = await readAddressBook(permissionStatus);
    const storedNumbers = await database.runQuery(readNumbersByAccount);
    const numbers = limitToDailyQuota(uniq([...storedNumbers.values(), ...namesByNumber.keys()]));
    const { quotaResetsAt, remainingHashCount } = await readQuota();
    if (numbers.length > remainingHashCount) return 'quotaExceeded';

    const matches = await matchPhoneNumbers(dependencies, numbers);
    for (const batch of chunk(matches, MATCHES_PER_TRANSACTION)) {
      await database.runTransaction((transaction) =>
        storeMatches(transaction, dependencies, batch, namesByNumber),
      );
      await clock.yieldToEventLoop();
    }
    await storeLatestMatch({
      id: MATCHING_ROW_ID,
      matchedAt: clock.getTime(),
      permissionStatus,
      quotaResetsAt,
      remainingHashCount: remainingHashCount - numbers.length,
    });
    return 'matched';
  }

  async function readAddressBook(status: PermissionStatus): Promise<Map<string, string | null>> {
    if (!isPermissionGranted(status)) return new Map();
    const country = getPhoneNumberCountry(dependencies.phoneE164);
    const entries = await addressBook.listEntries();
    const numbers = await mapInSlices(clock, entries, (entry) => listEntryNumbers(entry, country));
    return new Map(numbers.flat());
  }

  async function readQuota(): Promise<Quota> {
    const latest = await readLatestMatch();
    const time = clock.getTime();
    if (latest && time < latest.quotaResetsAt) return latest;
    return { quotaResetsAt: time + DAY_MS, remainingHashCount: MAX_ADDRESS_BOOK_HASHES_PER_DAY };
  }

  function readLatestMatch(): Promise<MatchingRow | undefined> {
    return database.runQuery((reader) => reader.select().from(contactMatching).get());
  }

  async function storeLatestMatch(row: MatchingRow): Promise<void> {
    await database.runTransaction((transaction) =>
      transaction
        .insert(contactMatching)
        .values(row)
        .onConflictDoUpdate({ target: contactMatching.id, set: row }),
    );
  }

  connection.store.subscribe(dailyJob.retryNow);
  const removeStatusListener = appState.onStatusChange((status) => {
    if (status === 'active') dailyJob.requestRun();
  });

  return {
    matchContacts,
    dispose() {
      removeStatusListener();
      dailyJob.dispose();
    },
  };
}

/** A larger address book is matched in random parts, one each day. */
function limitToDailyQuota(numbers: string[]): string[] {
  const isWithinQuota = numbers.length <= MAX_ADDRESS_BOOK_HASHES_PER_DAY;
  return isWithinQuota ? numbers : sampleSize(numbers, MAX_ADDRESS_BOOK_HASHES_PER_DAY);
}
