import { HOUR_MS, MINUTE_MS } from '@alcove/protocol';
import { formatCount } from '../../components/formatting/quantities';
import type { VerifyCodeResult } from '../../features/auth/auth-results';
import { NO_CONNECTION_MESSAGE, UNEXPECTED_ERROR_MESSAGE } from '../../store/error-message';

export type SignInFailure = Exclude<VerifyCodeResult, { status: 'signedIn' }>;

export function getAuthFailureMessage(failure: SignInFailure, now: number): string {
  switch (failure.status) {
    case 'wrongCode':
      return `That code didn’t match. ${formatCount(failure.attemptsLeft, 'attempt')} left.`;
    case 'codeExpired':
      return 'That code has expired. Send a new one.';
    case 'deviceRejected':
      return 'This phone’s keys can’t be used with this number. Erase them to create new ones.';
    case 'rateLimited':
      return `Too many attempts. Try again in ${formatDelay(failure.retryAt - now)}.`;
    case 'offline':
      return NO_CONNECTION_MESSAGE;
    case 'failed':
      return UNEXPECTED_ERROR_MESSAGE;
  }
}

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? formatCount(Math.ceil(delayMs / HOUR_MS), 'hour')
    : formatCount(Math.max(1, Math.round(delayMs / MINUTE_MS)), 'minute');
}
