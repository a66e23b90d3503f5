export type VerificationFailure = 'mismatch' | 'cancelled' | 'timeout' | 'notSaved';

export type VerificationState =
  /** No device of the contact is ready yet. */
  | { status: 'waiting' }
  | { status: 'exchanging' }
  /** `isConfirmed`: this user said that the codes match. The run continues once both have. */
  | { status: 'comparing'; digits: string; isConfirmed: boolean }
  | { status: 'tapping' }
  /** The SAS alone is offered. `canRetry`: the phones can tap, but no tap succeeded. */
  | { status: 'tapUnavailable'; canRetry: boolean }
  | { status: 'saving' }
  | { status: 'verified' }
  | { status: 'failed'; reason: VerificationFailure };

/** False once the outcome is decided. */
export function isRunInProgress({ status }: VerificationState): boolean {
  return status !== 'saving' && status !== 'verified' && status !== 'failed';
}
