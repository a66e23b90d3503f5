import { useStore } from 'zustand';
import type { VoiceStatus } from '../../features/voice-verification/voice-check';
import { useServices } from '../../store/account-context';

/** Undefined unless a voice check is running for the account. */
export function useVoiceStatus(accountId: string): VoiceStatus | undefined {
  return useStore(useServices().voiceVerification.store, ({ statuses }) => statuses[accountId]);
}
