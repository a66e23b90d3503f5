import { listPhoneNumberVariants } from '@alcove/protocol';
import { eq, inArray } from 'drizzle-orm';
import type { LiveQuery } from '../../database/database';
import { contacts } from '../../database/schema/contacts';
import { devices as deviceTable } from '../../database/schema/devices';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import type { Outbox } from '../../delivery/outbox';
import type { DeviceDirectory } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { createBackgroundJob } from '../../scheduling/background-job';
import { cleanName } from './address-book-numbers';
import { confirmClaimedNumbers } from './confirm-claimed-numbers';
import { readContactKeys, type ContactKeys } from './contact-keys';
import { listContacts, readContact, type Contact } from './contact-queries';
import { deleteContact, storeContact } from './contact-rows';
import { matchPhoneNumbers, type MatchDependencies } from './match-phone-numbers';

export type AddContactResult =
  { status: 'added'; accountId: string } | { status: 'notRegistered' | 'ownNumber' };

export interface ContactService {
  watchContacts: () => LiveQuery<Contact[]>;
  watchBlockedContacts: () => LiveQuery<Contact[]>;
  watchContact: (accountId: string) => LiveQuery<Contact>;
  watchKeys: (accountId: string) => LiveQuery<ContactKeys>;
  /** Rejects with an `ApiError` if the relay cannot be asked. */
  addContactByNumber: (phoneE164: string, localName?: string) => Promise<AddContactResult>;
  /** "Add to contacts" for an unknown sender. */
  saveContact: (accountId: string) => Promise<void>;
  setBlocked: (accountId: string, isBlocked: boolean) => Promise<void>;
  /** Deletes everything stored about the person. A block stays in force. */
  removeContact: (accountId: string) => Promise<void>;
  /** "Continue anyway": accepts the fingerprints that the screen showed. The badge stays red. */
  acceptKeyChange: (accountId: string, fingerprints: string[]) => Promise<void>;
  handleProfile: PayloadHandler<'profile'>;
  dispose: () => void;
}

interface Dependencies extends MatchDependencies {
  devices: DeviceDirectory;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  outbox: Pick<Outbox, 'failUnusedPayloads' | 'reportEntriesReady'>;
}

export function createContactService(dependencies: Dependencies): ContactService {
  const { clock, database, devices, diagnostics, localDevice, outbox } = dependencies;
  const confirmationJob = createBackgroundJob({
    name: 'contacts.confirmNumbers',
    clock,
    diagnostics,
    run: () => confirmClaimedNumbers(dependencies),
  });
  confirmationJob.requestRun();

  function updateContact(row: typeof contacts.$inferInsert): Promise<void> {
    return database.runTransaction((transaction) => storeContact(transaction, devices, row));
  }

  async function addContactByNumber(
    phoneE164: string,
    localName?: string,
  ): Promise<AddContactResult> {
    const variants = listPhoneNumberVariants(phoneE164);
    // A stored contact keeps its account id, whatever the relay would answer now.
    const storedRows = await database.runQuery((reader) =>
      reader
        .select({ accountId: contacts.accountId, phoneE164: contacts.phoneE164 })
        .from(contacts)
        .where(inArray(contacts.phoneE164, variants)),
    );
    const matches =
      storedRows.length > 0 ? storedRows : await matchPhoneNumbers(dependencies, variants);
    const match = matches.find((candidate) => candidate.phoneE164 === phoneE164) ?? matches[0];
    if (!match) return { status: 'notRegistered' };
    if (match.accountId === localDevice.accountId) return { status: 'ownNumber' };

    await updateContact({ ...match, localName, isSaved: true });
    return { status: 'added', accountId: match.accountId };
  }

  return {
    watchContacts: () => database.watchQuery((reader) => listContacts(reader, 'isSaved')),
    watchBlockedContacts: () => database.watchQuery((reader) => listContacts(reader, 'isBlocked')),
    watchContact: (accountId) => database.watchQuery((reader) => readContact(reader, accountId)),
    watchKeys: (accountId) =>
      database.watchQuery((reader) => readContactKeys(reader, dependencies, accountId)),
    addContactByNumber,
    saveContact: (accountId) => updateContact({ accountId, isSaved: true }),
    setBlocked: (accountId, isBlocked) =>
      database.runTransaction(async (transaction) => {
        await storeContact(transaction, devices, { accountId, isBlocked });
        outbox.reportEntriesReady(transaction);
      }),
    removeContact: (accountId) =>
      database.runTransaction(async (transaction) => {
        await deleteContact(transaction, dependencies, accountId);
        await outbox.failUnusedPayloads(transaction);
      }),
    acceptKeyChange: (accountId, fingerprints) =>
      database.runTransaction((transaction) =>
        devices.acceptFingerprints(transaction, accountId, fingerprints),
      ),
    async handleProfile(transaction, profile, { sender }) {
      await transaction
        .update(deviceTable)
        .set({ name: cleanName(profile.deviceName) })
        .where(eq(deviceTable.id, sender.id));
      if (sender.accountId === localDevice.accountId) return;
      await storeContact(transaction, devices, {
        accountId: sender.accountId,
        profileName: profile.displayName,
        avatar: profile.avatar,
        claimedPhoneE164: profile.phoneE164,
      });
      transaction.afterCommit(confirmationJob.requestRun);
    },
    dispose: confirmationJob.dispose,
  };
}
