import type { TrustChange } from '../../devices/device-directory';
import { hasNewDevice, listUnacceptedFingerprints } from '../../devices/trust';

/** The line that a change in a contact's devices adds to their chat, if any. */
export function selectTrustNotice(change: TrustChange): 'keyChanged' | 'newDevice' | null {
  const { previousTrust, trust, isFirstDeviceList } = change;
  if (isFirstDeviceList || !hasNewDevice(previousTrust, trust)) return null;
  if (trust.verifiedFingerprints.length === 0) return 'newDevice';
  return listUnacceptedFingerprints(trust).length > 0 ? 'keyChanged' : null;
}
