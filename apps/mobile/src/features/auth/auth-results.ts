import { ApiError } from '../../api/api-error';

export type AuthFailure =
  { status: 'rateLimited'; retryAt: number } | { status: 'offline' } | { status: 'failed' };

export type RequestCodeResult = { status: 'sent' } | AuthFailure;

export type VerifyCodeResult =
  | { status: 'signedIn' }
  | { status: 'wrongCode'; attemptsLeft: number }
  | { status: 'codeExpired' }
  // An interrupted sign-up registered these keys, and another device then removed them.
  | { status: 'deviceRejected' }
  | AuthFailure;

export function toAuthFailure(error: unknown, now: number): AuthFailure {
  if (!(error instanceof ApiError)) return { status: 'failed' };
  if (error.code === 'lockedOut' || error.code === 'rateLimited') {
    return { status: 'rateLimited', retryAt: now + (error.retryAfterMs ?? 0) };
  }
  return { status: error.code === 'noConnection' ? 'offline' : 'failed' };
}

export function toVerifyFailure(error: unknown, now: number): VerifyCodeResult {
  if (error instanceof ApiError) {
    const { code, attemptsLeft = 0 } = error;
    if (code === 'wrongCode') return { status: 'wrongCode', attemptsLeft };
    if (code === 'codeExpired') return { status: 'codeExpired' };
    if (code === 'deviceRemoved') return { status: 'deviceRejected' };
  }
  return toAuthFailure(error, now);
}
