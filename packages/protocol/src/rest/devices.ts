import { z } from 'zod';
import { accountIdSchema, deviceIdSchema } from '../ids';
import { MAX_LISTED_DEVICES } from '../limits';
import { identityPublicKeyCodec, mlKemPublicKeyCodec, signatureCodec } from './key-codecs';

const publicKeysSchema = z.object({
  identityPublicKey: identityPublicKeyCodec,
  pqPublicKey: mlKemPublicKeyCodec,
});

export const deviceRegistrationSchema = publicKeysSchema.extend({ signature: signatureCodec });
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

const listedDeviceSchema = publicKeysSchema.extend({
  id: deviceIdSchema,
  status: z.enum(['active', 'retired']),
  createdAt: z.int().nonnegative(),
  lastSeenAt: z.int().nonnegative(),
  removedAt: z.int().nonnegative().nullable(),
});
export type ListedDevice = z.output<typeof listedDeviceSchema>;

export const deviceListSchema = z.object({
  devices: z.array(listedDeviceSchema).max(MAX_LISTED_DEVICES),
});

export const deviceReferenceSchema = z.object({ deviceId: deviceIdSchema });
export const accountReferenceSchema = z.object({ accountId: accountIdSchema });

export const deviceRevocationSchema = deviceReferenceSchema.extend({ signature: signatureCodec });
