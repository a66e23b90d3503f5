import type { DeviceRevocation, PrekeyBundle } from '@alcove/crypto';
import {
  accountReferenceSchema,
  credentialsSchema,
  deviceListSchema,
  deviceRegistrationSchema,
  deviceRevocationSchema,
  iceServerListSchema,
  matchResponseSchema,
  prekeyBundleSchema,
  prekeyStatusSchema,
  prekeyUploadSchema,
  REQUEST_TIMEOUT_MS,
  type ContactMatch,
  type Credentials,
  type DeviceRegistration,
  type IceServer,
  type ListedDevice,
  type PrekeyStatus,
  type PrekeyUpload,
} from '@alcove/protocol';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError, parseErrorResponse } from './api-error';

/** The relay's REST routes. Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestCode: (phoneE164: string) => Promise<void>;
  verifyCode: (phoneE164: string, code: string) => Promise<Credentials>;
  registerDevice: (registration: DeviceRegistration) => Promise<void>;
  /** An unknown or deleted account has no devices. */
  listDevices: (accountId: string) => Promise<ListedDevice[]>;
  /** Resolves with the owner's account id. */
  getDeviceOwner: (deviceId: string) => Promise<string>;
  removeDevice: (deviceId: string) => Promise<void>;
  revokeDevice: (revocation: DeviceRevocation) => Promise<void>;
  getPrekeyStatus: () => Promise<PrekeyStatus>;
  /** Safe to repeat: the relay ignores a prekey whose id is not above those it has received. */
  uploadPrekeys: (upload: PrekeyUpload) => Promise<void>;
  claimPrekeyBundle: (deviceId: string) => Promise<PrekeyBundle>;
  matchContacts: (hashes: string[]) => Promise<ContactMatch[]>;
  deleteFile: (storageId: string) => Promise<void>;
  getIceServers: () => Promise<IceServer[]>;
  deleteAccount: () => Promise<void>;
}

interface ApiClientOptions {
  serverUrl: string;
  /** Only `requestCode`, `verifyCode` and `revokeDevice` work without it. */
  sessionToken?: string;
}

function parseResponse<T>(schema: z.ZodType<T>, response: AxiosResponse<unknown>): T {
  const parsed = schema.safeParse(response.data);
  if (!parsed.success) throw new ApiError('invalidResponse');
  return parsed.data;
}

function throwApiError(error: unknown): never {
  if (axios.isAxiosError(error) && error.response?.data !== undefined) {
    throw parseErrorResponse(error.response.status, error.response.data);
  }
  throw new ApiError('noConnection');
}

export function createApiClient({ serverUrl, sessionToken }: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: sessionToken === undefined ? {} : { Authorization: `Bearer ${sessionToken}` },
  });
  http.interceptors.response.use(null, throwApiError);

  return {
    async requestCode(phone) {
      await http.post('/auth/code', { phone });
    },
    async verifyCode(phone, code) {
      return parseResponse(credentialsSchema, await http.post('/auth/verify', { phone, code }));
    },
    async registerDevice(registration) {
      await http.post('/devices', deviceRegistrationSchema.encode(registration));
    },
    async listDevices(accountId) {
      return parseResponse(deviceListSchema, await http.get(`/devices/${accountId}`)).devices;
    },
    async getDeviceOwner(deviceId) {
      const response = await http.get<unknown>(`/device-owners/${deviceId}`);
      return parseResponse(accountReferenceSchema, response).accountId;
    },
    async removeDevice(deviceId) {
      await http.delete(`/devices/${deviceId}`);
    },
    async revokeDevice(revocation) {
      await http.post('/devices/revoke', deviceRevocationSchema.encode(revocation));
    },
    async getPrekeyStatus() {
      return parseResponse(prekeyStatusSchema, await http.get('/prekeys'));
    },
    async uploadPrekeys(upload) {
      await http.put('/prekeys', prekeyUploadSchema.encode(upload));
    },
    async claimPrekeyBundle(deviceId) {
      return parseResponse(prekeyBundleSchema, await http.post('/prekeys/claim', { deviceId }));
    },
    async matchContacts(hashes) {
      const response = await http.post<unknown>('/contacts/match', { hashes });
      return parseResponse(matchResponseSchema, response).matches;
    },
    async deleteFile(storageId) {
      await http.delete(`/files/${storageId}`);
    },
    async getIceServers() {
      return parseResponse(iceServerListSchema, await http.get('/calls/ice-servers')).iceServers;
    },
    async deleteAccount() {
      await http.delete('/account');
    },
  };
}
