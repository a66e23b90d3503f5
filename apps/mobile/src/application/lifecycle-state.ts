import type { LocalAccount } from '../database/schema/account';
import type { AuthService } from '../features/auth/auth-service';
import type { StartupFailure } from '../keys/load-device-keys';
import type { WipeReason } from '../keys/wipe-marker';
import type { WipeLocation } from '../keys/wipe-steps';
import type { AccountServices } from './account-services';

export interface SignedInState {
  status: 'signedIn';
  account: LocalAccount;
  services: AccountServices;
}

export type LifecycleState =
  | { status: 'starting' }
  | StartupFailure
  | { status: 'signedOut'; auth: AuthService }
  | SignedInState
  | { status: 'wiping'; reason: WipeReason }
  | { status: 'wiped'; reason: WipeReason; remainingLocations: readonly WipeLocation[] };
