import { createContext } from 'react';
import type { AuthService } from '../features/auth/auth-service';
import { useRequiredContext } from './use-required-context';

/** Provided only while no account is signed in. */
export const AuthContext = createContext<AuthService | null>(null);

export function useAuth(): AuthService {
  return useRequiredContext(AuthContext, 'AuthContext');
}
