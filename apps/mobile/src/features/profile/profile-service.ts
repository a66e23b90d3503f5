import { displayNameSchema, MAX_DEVICE_NAME_LENGTH, type FileReference } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import type { Database, LiveQuery, Reader, Transaction } from '../../database/database';
import { ownProfile, profileRecipients } from '../../database/schema/profile';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import type { Outbox } from '../../delivery/outbox';
import { INTERNET_ROUTE, selectRoute, type Route, type TransportMode } from '../../delivery/route';
import type { DeviceDirectory, TrustChange } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import { hasNewDevice } from '../../devices/trust';
import type { DeviceInfo } from '../../platform/device-info';
import { isAccountBlocked } from '../contacts/contact-queries';

const OWN_PROFILE_ID = 1;

export interface Profile {
  displayName: string;
  avatar: FileReference | null;
  phoneE164: string;
}

export interface ProfileService {
  /** Null until Profile setup is finished. */
  watchProfile: () => LiveQuery<Profile | null>;
  /** Sends the change to everyone who has the profile. */
  saveProfile: (changes: { displayName: string }) => Promise<void>;
  /** The same for an avatar whose blob is uploaded. The profile must exist. */
  saveAvatar: (transaction: Transaction, avatar: FileReference | null) => Promise<void>;
  /** Queues the profile for those of `accountIds` who lack it. Call it before writing or calling. */
  shareProfile: (transaction: Transaction, accountIds: string[], route: Route) => Promise<void>;
  /** The peer lost its session, so it may have lost the profile too. */
  handleSessionReset: PayloadHandler<'sessionReset'>;
}

interface Dependencies {
  database: Database;
  deviceInfo: Pick<DeviceInfo, 'getDeviceName'>;
  devices: Pick<DeviceDirectory, 'onTrustChange'>;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  outbox: Outbox;
  phoneE164: string;
}

export function createProfileService(dependencies: Dependencies): ProfileService {
  const { database, deviceInfo, getTransportMode, localDevice, outbox, phoneE164 } = dependencies;

  async function readProfile(reader: Reader): Promise<Profile | null> {
    const row = await reader.select().from(ownProfile).get();
    return row ? { displayName: row.displayName, avatar: row.avatar, phoneE164 } : null;
  }

  async function sendProfile(
    transaction: Transaction,
    accountId: string,
    route: Route,
  ): Promise<void> {
    // An older profile that waits for another transport, or for Unblock, must not arrive.
    const previous = await findRecipient(transaction, accountId);
    if (previous) await outbox.cancelPayload(transaction, previous.payloadId);

    const profile = await readProfile(transaction);
    if (!profile || (await isAccountBlocked(transaction, accountId))) {
      return markProfileOutdated(transaction, accountId);
    }
    const deviceName = deviceInfo.getDeviceName().slice(0, MAX_DEVICE_NAME_LENGTH);
    const payloadId = await outbox.enqueuePayload(transaction, {
      to: { accountIds: [accountId] },
      type: 'message',
      route,
      payload: { kind: 'profile', ...profile, deviceName },
    });
    const transport = route.fallback === 'internet' ? 'internet' : route.transport;
    await transaction
      .insert(profileRecipients)
      .values({ accountId, transport, payloadId })
      .onConflictDoUpdate({ target: profileRecipients.accountId, set: { transport, payloadId } });
  }

  async function resendProfile(transaction: Transaction): Promise<void> {
    for (const { accountId } of await transaction.select().from(profileRecipients)) {
      await sendProfile(transaction, accountId, selectRoute(getTransportMode()));
    }
  }

  async function handleTrustChange(transaction: Transaction, change: TrustChange): Promise<void> {
    const { accountId, previousTrust, trust } = change;
    if (accountId !== localDevice.accountId) {
      if (hasNewDevice(previousTrust, trust)) await markProfileOutdated(transaction, accountId);
    } else if (trust.verifiedFingerprints.length > previousTrust.verifiedFingerprints.length) {
      // A newly confirmed device learns this device's name.
      await sendProfile(transaction, accountId, INTERNET_ROUTE);
    }
  }
  dependencies.devices.onTrustChange(handleTrustChange);
  // A change of transport mode can move a queued profile to Bluetooth.
  outbox.onProgress(async (transaction, progress) => {
    if (progress.status !== 'queued' || progress.transport !== 'bluetooth') return;
    await transaction
      .update(profileRecipients)
      .set({ transport: 'bluetooth' })
      .where(eq(profileRecipients.payloadId, progress.payloadId));
  });

  return {
    watchProfile: () => database.watchQuery(readProfile),
    saveProfile: ({ displayName }) =>
      database.runTransaction(async (transaction) => {
        const row = { id: OWN_PROFILE_ID, displayName: displayNameSchema.parse(displayName) };
        await transaction
          .insert(ownProfile)
          .values(row)
          .onConflictDoUpdate({ target: ownProfile.id, set: row });
        await resendProfile(transaction);
      }),
    async saveAvatar(transaction, avatar) {
      await transaction.update(ownProfile).set({ avatar });
      await resendProfile(transaction);
    },
    async shareProfile(transaction, accountIds, route) {
      for (const accountId of accountIds) {
        const queuedOver = (await findRecipient(transaction, accountId))?.transport;
        // A profile that waits for Bluetooth is repeated once a message may use the internet.
        const isQueued = queuedOver === 'internet' || (queuedOver && route.fallback === 'askUser');
        if (!isQueued) await sendProfile(transaction, accountId, route);
      }
    },
    async handleSessionReset(transaction, _payload, { sender, transport }) {
      if (await findRecipient(transaction, sender.accountId)) {
        await sendProfile(transaction, sender.accountId, { transport });
      }
    },
  };
}

function findRecipient(
  reader: Reader,
  accountId: string,
): Promise<typeof profileRecipients.$inferSelect | undefined> {
  return reader
    .select()
    .from(profileRecipients)
    .where(eq(profileRecipients.accountId, accountId))
    .get();
}

async function markProfileOutdated(transaction: Transaction, accountId: string): Promise<void> {
  await transaction
    .update(profileRecipients)
    .set({ transport: null })
    .where(eq(profileRecipients.accountId, accountId));
}
