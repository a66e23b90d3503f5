import { deserializeSession } from '@alcove/crypto';
import { chatKeys, prekeys, sessions } from '../../src/database/schema/sessions';
import type { TestClient } from '../harness';
import { readInstallationSecret } from '../harness/stored-keys';
import type { Secret } from './find-secrets';

function toSecrets(values: Record<string, Uint8Array | undefined>): Secret[] {
  return Object.entries(values).flatMap(([name, value]) => (value ? [{ name, value }] : []));
}

function listKeystoreSecrets({ keys, storage }: TestClient): Secret[] {
  const { signingSeed, agreementPrivateKey, pqPrivateKey } = keys.identity;
  return toSecrets({
    signingSeed,
    agreementPrivateKey,
    pqPrivateKey,
    // FIPS 203: a decapsulation key ends with the second half of its seed.
    pqSeed: pqPrivateKey.subarray(-32),
    databaseKey: keys.databaseKey,
    installationSecret: readInstallationSecret(storage),
  });
}

function listPrekeySecrets(privatePrekey: Uint8Array): Secret[] {
  return toSecrets({
    prekeyAgreementKey: privatePrekey.subarray(0, 32),
    prekeyPqSeed: privatePrekey.subarray(32, 96),
  });
}

function listRatchetSecrets(state: Uint8Array): Secret[] {
  const { rootKey, sendingChain, receivingChain, turn } = deserializeSession(state);
  const privateKey = turn.side === 'peer' ? turn.privateKey : undefined;
  return toSecrets({
    rootKey,
    sendingChainKey: sendingChain?.key,
    receivingChainKey: receivingChain?.key,
    ratchetAgreementKey: privateKey?.agreementPrivateKey,
    ratchetPqKey: privateKey?.pqPrivateKey,
  });
}

/** The keys and credentials that `client` holds now. */
export async function listDeviceSecrets(client: TestClient): Promise<Secret[]> {
  const { account, services } = client.requireState('signedIn');
  return services.database.runQuery(async (reader) => [
    { name: 'sessionToken', value: account.sessionToken, isSentToServer: true },
    { name: 'phoneNumber', value: account.phoneE164, isSentToServer: true },
    ...listKeystoreSecrets(client),
    ...(await reader.select().from(prekeys)).flatMap((row) => listPrekeySecrets(row.privatePrekey)),
    ...(await reader.select().from(sessions)).flatMap((row) => listRatchetSecrets(row.state)),
    ...(await reader.select().from(chatKeys)).map((row) => ({ name: 'chatKey', value: row.key })),
  ]);
}
