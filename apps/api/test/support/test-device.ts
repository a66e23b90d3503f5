import {
  deriveIdentity,
  generateIdentitySeeds,
  generatePrekey,
  hashSessionToken,
  signDeviceRegistration,
  type Identity,
} from '@alcove/crypto';
import {
  credentialsSchema,
  deviceListSchema,
  deviceRegistrationSchema,
  prekeyUploadSchema,
  type Credentials,
  type ListedDevice,
} from '@alcove/protocol';
import { primitives } from '../../src/primitives';
import { sendRequest, type HttpResponse } from './http';

export interface SignInServer {
  url: string;
  getLastCode: (phoneE164: string) => string;
}

export interface TestDevice extends Credentials {
  phone: string;
  deviceId: string;
  identity: Identity;
  /** Sends a request with this device's token. */
  sendRequest: (route: string, body?: unknown) => Promise<HttpResponse>;
}

let phoneCount = 0;

/** Returns a number that this process has not used, in the unassigned area code 555. */
export function generatePhoneNumber(): string {
  phoneCount += 1;
  return `+1555${String(2_000_000 + phoneCount)}`;
}

export function generateIdentity(): Identity {
  return deriveIdentity(primitives, generateIdentitySeeds(primitives));
}

export async function signIn(
  server: SignInServer,
  phone = generatePhoneNumber(),
): Promise<Credentials> {
  await sendRequest(server, 'POST /auth/code', { body: { phone } });
  const body = { phone, code: server.getLastCode(phone) };
  return credentialsSchema.parse((await sendRequest(server, 'POST /auth/verify', { body })).body);
}

export function createRegistrationBody(identity: Identity, sessionToken: string): object {
  const signature = signDeviceRegistration(identity, hashSessionToken(primitives, sessionToken));
  return deviceRegistrationSchema.encode({ ...identity.publicKeys, signature });
}

export function registerIdentity(
  server: { url: string },
  identity: Identity,
  sessionToken: string,
): Promise<HttpResponse> {
  const body = createRegistrationBody(identity, sessionToken);
  return sendRequest(server, 'POST /devices', { sessionToken, body });
}

export async function signUpDevice(
  server: SignInServer,
  phone = generatePhoneNumber(),
): Promise<TestDevice> {
  const { accountId, sessionToken } = await signIn(server, phone);
  const identity = generateIdentity();
  const { status } = await registerIdentity(server, identity, sessionToken);
  if (status !== 204) throw new Error(`POST /devices responded with status ${status}`);
  return {
    accountId,
    sessionToken,
    phone,
    identity,
    deviceId: identity.deviceId,
    sendRequest: (route, body) => sendRequest(server, route, { sessionToken, body }),
  };
}

export async function fetchDevices(caller: TestDevice, accountId: string): Promise<ListedDevice[]> {
  const response = await caller.sendRequest(`GET /devices/${accountId}`);
  return deviceListSchema.parse(response.body).devices;
}

export function createPrekeyUploadBody(
  identity: Identity,
  signedId: number,
  oneTimeIds: number[],
): object {
  return prekeyUploadSchema.encode({
    signedPrekey: generatePrekey(primitives, identity, 'signed', signedId).publicPrekey,
    oneTimePrekeys: oneTimeIds.map(
      (id) => generatePrekey(primitives, identity, 'oneTime', id).publicPrekey,
    ),
  });
}
