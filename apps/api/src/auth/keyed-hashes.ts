import { createHmac } from 'node:crypto';
import { hashPhoneNumber } from '@alcove/crypto';
import { primitives } from '../primitives';

const ACCOUNT_ID_DIGITS = 32;

/** Hashes of guessable values, keyed so that a database dump alone cannot be searched. */
export interface KeyedHashes {
  deriveAccountId: (phoneHash: string) => string;
  deriveAccountIdFromNumber: (phoneE164: string) => string;
  hashCode: (accountId: string, code: string) => string;
  hashRateLimitKey: (key: string) => string;
  /** A pseudonym, so that coturn can apply its quota without learning account ids. */
  deriveTurnUser: (accountId: string) => string;
  computeCheckValue: () => string;
}

export function createKeyedHashes(phoneHashSecret: string): KeyedHashes {
  function computeHmac(label: string, value: string): string {
    return createHmac('sha256', phoneHashSecret)
      .update(`alcove/v1/${label}\0${value}`)
      .digest('hex');
  }

  function deriveAccountId(phoneHash: string): string {
    return computeHmac('account-id', phoneHash).slice(0, ACCOUNT_ID_DIGITS);
  }

  return {
    deriveAccountId,
    deriveAccountIdFromNumber: (phone) => deriveAccountId(hashPhoneNumber(primitives, phone)),
    hashCode: (accountId, code) => computeHmac('one-time-code', accountId + code),
    hashRateLimitKey: (key) => computeHmac('rate-limit', key),
    deriveTurnUser: (accountId) => computeHmac('turn-user', accountId),
    computeCheckValue: () => computeHmac('secret-check', ''),
  };
}
