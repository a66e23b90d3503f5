import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Database, LiveQuery, Reader } from '../../database/database';
import { shortcutContacts } from '../../database/schema/shortcuts';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { AssistantShortcuts, ShortcutContact } from '../../platform/assistant-shortcuts';
import type { Clock } from '../../platform/clock';
import { createBackgroundJob } from '../../scheduling/background-job';
import { readContacts } from '../contacts/contact-queries';

/** Keeps the voice assistant's contacts equal to the ones that the user chose. */
export interface ShortcutService {
  watchShortcutContacts: () => LiveQuery<ShortcutContact[]>;
  setShortcutEnabled: (accountId: string, isEnabled: boolean) => Promise<void>;
  dispose: () => void;
}

interface Dependencies {
  assistantShortcuts: AssistantShortcuts;
  clock: Clock;
  database: Database;
  diagnostics: Diagnostics;
}

export function createShortcutService(dependencies: Dependencies): ShortcutService {
  const { assistantShortcuts, clock, database, diagnostics } = dependencies;
  const contactsQuery = database.watchQuery(readShortcutContacts);
  let chosenContacts: ShortcutContact[] | undefined;

  const publishJob = createBackgroundJob({
    name: 'shortcuts.publishContacts',
    clock,
    diagnostics,
    run: () => assistantShortcuts.setContacts(chosenContacts ?? []),
  });
  const unsubscribe = contactsQuery.subscribe(
    (contacts) => {
      if (isEqual(contacts, chosenContacts)) return;
      chosenContacts = contacts;
      publishJob.retryNow();
    },
    (error) => diagnostics.recordError('shortcuts.readContacts', error),
  );

  return {
    watchShortcutContacts: () => contactsQuery,
    setShortcutEnabled: (accountId, isEnabled) =>
      database.runTransaction(async (transaction) => {
        if (isEnabled) {
          await transaction.insert(shortcutContacts).values({ accountId }).onConflictDoNothing();
        } else {
          await transaction
            .delete(shortcutContacts)
            .where(eq(shortcutContacts.accountId, accountId));
        }
      }),
    dispose() {
      unsubscribe();
      publishJob.dispose();
    },
  };
}

async function readShortcutContacts(reader: Reader): Promise<ShortcutContact[]> {
  const rows = await reader.select().from(shortcutContacts);
  const accountIds = rows.map(({ accountId }) => accountId);
  return (await readContacts(reader, accountIds))
    .filter(({ isSaved, isBlocked }) => isSaved && !isBlocked)
    .map(({ accountId, displayName }) => ({ accountId, displayName }));
}
