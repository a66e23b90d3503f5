import type { BadgeState } from '../../devices/badge-state';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { VoiceVerificationService } from '../voice-verification/voice-verification-service';
import { findByAccount } from './call-members';
import type { CallStore } from './call-store';

export interface VoiceCheckDependencies {
  store: CallStore;
  voiceVerification: Pick<VoiceVerificationService, 'startCheck' | 'stopCheck'>;
}

/** Runs a voice check on each peer's audio, from when their badge is known until they leave. */
export function startVoiceChecks({
  store,
  voiceVerification,
}: VoiceCheckDependencies): Unsubscribe {
  const checkedAccountIds = new Set<string>();

  function getBadgeState(accountId: string): BadgeState {
    const member = findByAccount(store.getState().members, accountId);
    return member?.device ? member.badgeState : 'checking';
  }

  return store.subscribe(({ peerMedia }) => {
    for (const accountId of checkedAccountIds) {
      if (accountId in peerMedia) continue;
      checkedAccountIds.delete(accountId);
      voiceVerification.stopCheck(accountId);
    }
    for (const [accountId, { remoteMedia }] of Object.entries(peerMedia)) {
      if (checkedAccountIds.has(accountId) || getBadgeState(accountId) === 'checking') continue;
      checkedAccountIds.add(accountId);
      voiceVerification.startCheck({
        accountId,
        subscribeToAudio: (listener) => remoteMedia.subscribeToAudio(listener),
        isBadgeRed: () => getBadgeState(accountId) === 'keyChanged',
      });
    }
  });
}
