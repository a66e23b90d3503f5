import type { VerificationPayload } from '@alcove/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import type { DeviceDirectory } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import type { Nfc } from '../../platform/nfc';
import { storeContact } from '../contacts/contact-rows';
import type { ConversationService } from '../messaging/conversation-service';
import { listConfirmedFingerprints } from '../own-devices/own-device-queries';
import { openVerificationChannel, type ChannelDependencies } from './verification-channel';
import { startVerificationRun, type VerificationRun } from './verification-run';

export interface VerificationService {
  store: StoreApi<{ run: VerificationRun | null }>;
  /**
   * Replaces the current run. Call it only on the user's request: each run gives an attacker
   * another chance at matching digits.
   */
  startRun: (accountId: string) => void;
  stopRun: () => void;
  handlePayload: PayloadHandler<VerificationPayload['kind']>;
  dispose: () => void;
}

interface Dependencies extends ChannelDependencies {
  conversations: Pick<ConversationService, 'addNotice'>;
  devices: Pick<DeviceDirectory, 'trackAccounts' | 'verifyFingerprints'>;
  localDevice: LocalDevice;
  nfc: Nfc;
}

export function createVerificationService(dependencies: Dependencies): VerificationService {
  const { clock, conversations, database, devices, localDevice } = dependencies;
  const store = createStore<{ run: VerificationRun | null }>(() => ({ run: null }));

  function saveVerification(accountId: string, fingerprints: string[]): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await storeContact(transaction, devices, {
        accountId,
        isSaved: true,
        verifiedInPersonAt: clock.getTime(),
        pendingFirstCallGreen: true,
      });
      await devices.verifyFingerprints(transaction, accountId, fingerprints);
      await conversations.addNotice(transaction, accountId, 'verified');
    });
  }

  function stopRun(): void {
    store.getState().run?.dispose();
    store.setState({ run: null });
  }

  return {
    store,
    startRun(accountId) {
      stopRun();
      const run = startVerificationRun({
        ...dependencies,
        channel: openVerificationChannel(dependencies, accountId),
        saveVerification: (fingerprints) => saveVerification(accountId, fingerprints),
      });
      store.setState({ run });
    },
    stopRun,
    async handlePayload(transaction, payload, { sender }) {
      const { run } = store.getState();
      if (!run) return;
      const ownFingerprints = await listConfirmedFingerprints(transaction, localDevice);
      transaction.afterCommit(() => run.handlePayload(sender, payload, ownFingerprints));
    },
    dispose: stopRun,
  };
}
