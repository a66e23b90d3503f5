import { createSasInput } from '@alcove/crypto';
import {
  NFC_TAP_TIMEOUT_MS,
  SAS_EXCHANGE_TIMEOUT_MS,
  SAS_USER_TIMEOUT_MS,
  type NfcCapability,
  type VerificationPayload,
} from '@alcove/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../database/schema/devices';
import type { LocalDevice } from '../../devices/local-device';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { CancelTimer } from '../../platform/clock';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { encodeNfcRecord, selectNfcRole, startNfcExchange } from './nfc-exchange';
import { startSasExchange, type SasExchange, type SasOutcome, type SasStep } from './sas-exchange';
import type { VerificationChannel } from './verification-channel';
import {
  isRunInProgress,
  type VerificationFailure,
  type VerificationState,
} from './verification-state';

/** One attempt to verify a contact. An action that does not fit the current state does nothing. */
export interface VerificationRun {
  store: StoreApi<VerificationState>;
  confirmCodes: () => void;
  rejectCodes: () => void;
  retryTap: () => void;
  finishWithoutTap: () => void;
  /** `ownFingerprints` are those of the own confirmed devices, which become the SAS input. */
  handlePayload: (sender: Device, payload: VerificationPayload, ownFingerprints: string[]) => void;
  /** Cancels the run if it is in progress. */
  dispose: () => void;
}

interface RunDependencies extends Pick<PlatformAdapters, 'clock' | 'crypto' | 'nfc'> {
  channel: VerificationChannel;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  saveVerification: (fingerprints: string[]) => Promise<void>;
}

export function startVerificationRun(dependencies: RunDependencies): VerificationRun {
  const { channel, clock, crypto, diagnostics, localDevice, nfc, saveVerification } = dependencies;
  const { fingerprint, publicKeys } = localDevice.identity;
  const store = createStore<VerificationState>(() => ({ status: 'waiting' }));
  /** A side's capability is set when its user confirms the codes. */
  const capabilities: { local?: NfcCapability; peer?: NfcCapability } = {};
  let binding: { peer: Device; exchange: SasExchange } | undefined;
  let outcome: SasOutcome | undefined;
  let cancelTimeout = startTimeout('waiting');
  let stopNfcExchange: Unsubscribe | undefined;

  function hasStatus(status: VerificationState['status']): boolean {
    return store.getState().status === status;
  }

  function enterState(state: VerificationState): void {
    cancelTimeout?.();
    cancelTimeout = startTimeout(state.status);
    // After a match NFC stays on, in case the response did not reach the other phone.
    if (state.status === 'tapUnavailable' || state.status === 'failed') stopNfc();
    store.setState(state, true);
  }

  function startTimeout(status: VerificationState['status']): CancelTimer | undefined {
    switch (status) {
      case 'waiting':
      case 'comparing':
        return clock.startTimer(SAS_USER_TIMEOUT_MS, () => failRun('timeout'));
      case 'exchanging':
        return clock.startTimer(SAS_EXCHANGE_TIMEOUT_MS, () => failRun('timeout'));
      case 'tapping':
        return clock.startTimer(NFC_TAP_TIMEOUT_MS, cancelTap);
      default:
        return undefined;
    }
  }

  function failRun(reason: VerificationFailure): void {
    if (!isRunInProgress(store.getState())) return;
    channel.stopAnnouncing();
    channel.sendStep({ kind: 'sasAbort', isMismatch: reason === 'mismatch' });
    enterState({ status: 'failed', reason });
  }

  function startExchange(peer: Device, ownFingerprints: string[]): void {
    const input = createSasInput(crypto, ownFingerprints);
    const local = { accountId: localDevice.accountId, fingerprint, input };
    const exchange = startSasExchange(crypto, { local, peer, sendStep: channel.sendStep });
    binding = { peer, exchange };
    enterState({ status: 'exchanging' });
  }

  function continueExchange(step: SasStep): void {
    if (!hasStatus('exchanging')) return;
    try {
      outcome = binding?.exchange.receiveStep(step);
    } catch (error) {
      diagnostics.recordError('verification.receiveStep', error);
      failRun('mismatch');
    }
    if (outcome) enterState({ status: 'comparing', digits: outcome.digits, isConfirmed: false });
  }

  async function confirmCodes(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'comparing' || state.isConfirmed) return;
    enterState({ ...state, isConfirmed: true });
    capabilities.local = await nfc.getCapability().catch((error: unknown) => {
      diagnostics.recordError('verification.getNfcCapability', error);
      return 'none' as const;
    });
    if (!hasStatus('comparing')) return;
    channel.sendStep({ kind: 'sasConfirmation', nfcCapability: capabilities.local });
    startTapIfConfirmed();
  }

  function startTapIfConfirmed(): void {
    if (!binding || !outcome || !capabilities.local || !capabilities.peer) return;
    const role = selectNfcRole(capabilities.local, capabilities.peer, binding.exchange.isCommitter);
    if (!role) {
      enterState({ status: 'tapUnavailable', canRetry: false });
      return;
    }
    stopNfcExchange = startNfcExchange(nfc, {
      role,
      localRecord: encodeNfcRecord({ ...publicKeys, fingerprint }, outcome.transcriptHash),
      expectedPeerRecord: encodeNfcRecord(binding.peer, outcome.transcriptHash),
      onResult(isMatch) {
        if (!isMatch) failRun('mismatch');
        else if (hasStatus('tapping')) void finishRun();
      },
      onError(error) {
        diagnostics.recordError('verification.exchangeNfcRecords', error);
        cancelTap();
      },
    });
    enterState({ status: 'tapping' });
  }

  function cancelTap(): void {
    if (hasStatus('tapping')) enterState({ status: 'tapUnavailable', canRetry: true });
  }

  function stopNfc(): void {
    stopNfcExchange?.();
    stopNfcExchange = undefined;
  }

  async function finishRun(): Promise<void> {
    if (!outcome) return;
    enterState({ status: 'saving' });
    try {
      await saveVerification(outcome.peerFingerprints);
      enterState({ status: 'verified' });
    } catch (error) {
      diagnostics.recordError('verification.saveFingerprints', error);
      enterState({ status: 'failed', reason: 'notSaved' });
    }
  }

  return {
    store,
    confirmCodes: () => void confirmCodes(),
    rejectCodes: () => failRun('mismatch'),
    retryTap() {
      if (hasStatus('tapUnavailable')) startTapIfConfirmed();
    },
    finishWithoutTap() {
      if (hasStatus('tapUnavailable')) void finishRun();
    },
    handlePayload(sender, payload, ownFingerprints) {
      if (!isRunInProgress(store.getState()) || !channel.acceptPayload(sender, payload)) return;
      switch (payload.kind) {
        case 'sasReady':
          startExchange(sender, ownFingerprints);
          break;
        case 'sasCommitment':
        case 'sasInput':
          continueExchange(payload);
          break;
        case 'sasConfirmation':
          capabilities.peer ??= payload.nfcCapability;
          if (hasStatus('comparing')) startTapIfConfirmed();
          break;
        case 'sasAbort':
          enterState({ status: 'failed', reason: payload.isMismatch ? 'mismatch' : 'cancelled' });
      }
    },
    dispose() {
      failRun('cancelled');
      stopNfc();
    },
  };
}
