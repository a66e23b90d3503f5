import { createContext } from 'react';
import type { AccountServices } from '../application/account-services';
import type { SignedInState } from '../application/lifecycle-state';
import { useRequiredContext } from './use-required-context';

/** Provided only while an account is signed in. */
export const AccountContext = createContext<SignedInState | null>(null);

export function useAccount(): SignedInState['account'] {
  return useRequiredContext(AccountContext, 'AccountContext').account;
}

export function useServices(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext').services;
}
