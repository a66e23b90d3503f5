import type { CryptoPrimitives } from '@alcove/crypto';
import {
  ONE_TIME_PREKEY_REFILL_THRESHOLD,
  ONE_TIME_PREKEY_TARGET_COUNT,
  SIGNED_PREKEY_ROTATION_MS,
} from '@alcove/protocol';
import type { ApiClient } from '../api/api-client';
import type { Database } from '../database/database';
import type { LocalDevice } from '../devices/local-device';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import { createBackgroundJob, type BackgroundJob } from '../scheduling/background-job';
import {
  addPrekey,
  findCurrentSignedPrekey,
  markUploaded,
  readPendingUpload,
  retireClaimedPrekeys,
  type PrekeyKind,
} from './prekey-rows';

export interface PrekeyDependencies {
  api: Pick<ApiClient, 'getPrekeyStatus' | 'uploadPrekeys'>;
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
}

/** Rotates and refills the relay's prekeys. A private key is committed before its upload. */
export function createPrekeyJob(dependencies: PrekeyDependencies): BackgroundJob {
  const { api, clock, crypto, database, diagnostics } = dependencies;
  const { identity } = dependencies.localDevice;

  async function maintainPrekeys(): Promise<number> {
    if ((await getRotationTime()) <= clock.getTime()) await storeNewPrekey('signed');
    await uploadPendingPrekeys();
    await refillOneTimePrekeys();
    return getRotationTime();
  }

  async function getRotationTime(): Promise<number> {
    const signedPrekey = await database.runQuery(findCurrentSignedPrekey);
    return signedPrekey ? signedPrekey.createdAt + SIGNED_PREKEY_ROTATION_MS : 0;
  }

  async function refillOneTimePrekeys(): Promise<void> {
    const { oneTimePrekeyIds } = await api.getPrekeyStatus();
    await database.runTransaction((transaction) =>
      retireClaimedPrekeys(transaction, oneTimePrekeyIds, clock.getTime()),
    );
    if (oneTimePrekeyIds.length >= ONE_TIME_PREKEY_REFILL_THRESHOLD) return;
    for (let count = oneTimePrekeyIds.length; count < ONE_TIME_PREKEY_TARGET_COUNT; count++) {
      await storeNewPrekey('oneTime');
    }
    await uploadPendingPrekeys();
  }

  async function storeNewPrekey(kind: PrekeyKind): Promise<void> {
    // Generating one prekey blocks Hermes for several frames.
    await clock.yieldToEventLoop();
    await database.runTransaction((transaction) =>
      addPrekey(transaction, { crypto, identity }, kind, clock.getTime()),
    );
  }

  async function uploadPendingPrekeys(): Promise<void> {
    const upload = await database.runQuery(readPendingUpload);
    if (!upload) return;
    await api.uploadPrekeys(upload);
    await database.runTransaction((transaction) =>
      markUploaded(transaction, upload, clock.getTime()),
    );
  }

  return createBackgroundJob({
    name: 'prekeys.publish',
    clock,
    diagnostics,
    run: maintainPrekeys,
  });
}
