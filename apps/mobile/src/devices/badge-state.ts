export type BadgeState = 'verified' | 'pending' | 'keyChanged' | 'checking';

interface BadgeInputs {
  /** False if no device list is stored, or the stored one is known to be out of date. */
  isDeviceListCurrent: boolean;
  activeFingerprints: string[];
  verifiedFingerprints: string[];
}

export function deriveBadgeState(inputs: BadgeInputs): BadgeState {
  const { isDeviceListCurrent, activeFingerprints, verifiedFingerprints } = inputs;
  const wasVerified = verifiedFingerprints.length > 0;
  const hasUnverifiedKey = activeFingerprints.some((key) => !verifiedFingerprints.includes(key));

  if (wasVerified && hasUnverifiedKey) return 'keyChanged';
  if (!isDeviceListCurrent) return 'checking';
  return wasVerified ? 'verified' : 'pending';
}

const LEAST_TRUSTED_FIRST: BadgeState[] = ['keyChanged', 'checking', 'pending', 'verified'];

/** The badge of a group. */
export function selectLeastTrustedState(states: BadgeState[]): BadgeState {
  return LEAST_TRUSTED_FIRST.find((state) => states.includes(state)) ?? 'checking';
}
